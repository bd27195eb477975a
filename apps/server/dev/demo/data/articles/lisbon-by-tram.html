<p>
  By ten in the morning the queue for the yellow tram goes round the square. At seven there is you, a nurse on her way
  home, and a man with a tray of pastries on his knees. Take the early one.
</p>
<p>
  Sit on the right and pull the window all the way up. The car climbs through streets so narrow that you could take the
  washing in as you pass, then tips over the top of the hill and shows you the whole river at once.
</p>
<h2>Where to get off</h2>
<p>
  Anywhere with a view and a kiosk. Buy a day ticket, walk downhill until your knees complain, and catch the next tram
  back up. By the time the city has finished breakfast you will have seen the best of it, and you can spend the
  afternoon in a garden with a book.
</p>
