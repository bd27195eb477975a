<p>
  The line leaves the city along the river and keeps the water on its left for forty minutes. Most people step off at
  the first wide beach. Stay on.
</p>
<p>
  Three stops later the carriage is nearly empty, and a path drops through the pines to a cove. We spent a summer of
  Sundays finding out how far a return ticket and a pair of sandals will take you. These are the five places we went
  back to.
</p>
<h2>1. Pine Cove</h2>
<p>
  Leave the platform by the footbridge and follow the smell of resin. The path is soft with needles and takes about ten
  minutes, the last two of them on wooden steps. At the bottom is a half moon of pale sand, no longer than a football
  pitch, with a cliff at each end that keeps the north wind out.
</p>
<p>
  There is no café and no signal. The water stays shallow for a long way, so by afternoon it is <em>almost</em> warm.
</p>
<figure>
  <img src="/images/cove.jpg" alt="A red and white parasol and two towels beside shallow water" />
  <figcaption>Pine Cove at eleven on a Sunday in August.</figcaption>
</figure>
<h2>2. The Salt Steps</h2>
<p>
  Fishermen cut these stairs to reach their boats, and the sea has been rounding them off ever since. At low tide the
  rock shelf below holds a dozen pools, each as clear as a glass of water and each with its own crab. At high tide there
  is no beach at all, so <strong>check the tide before you buy a ticket</strong>.
</p>
<blockquote>
  <p>People ask me which beach is the best one. I tell them it is the one where they stop looking at the timetable.</p>
</blockquote>
<p>
  That was Amélia, who has checked tickets on this line for twenty-six years and swims every day between the morning and
  the evening shift.
</p>
<h2>3. Lighthouse Sands</h2>
<p>
  The longest walk on the list earns the longest beach. Go through the village, past the bakery (stop at the bakery),
  and take the boardwalk over the dunes. Families settle within sight of the last plank. Turn left, walk for five
  minutes more, and you will have a hundred metres to yourself.
</p>
<p>
  A green kiosk on the cliff opens at eight and sells coffee, toast and nothing else. It is the best breakfast on the
  coast.
</p>
<h2>4. Viaduct Bay</h2>
<p>
  You see this one from above before you reach it, because the train crosses it on nine brick arches. Get off at the
  halt on the far side and double back along the stream. The arches throw stripes of shade over the sand, which move
  about as fast as you will want to.
</p>
<figure>
  <img src="/images/train.jpg" alt="A train on a brick viaduct above the sea" />
  <figcaption>Sit on the left on the way out.</figcaption>
</figure>
<h2>5. The End of the Line</h2>
<p>
  The rails stop at a buffer painted blue, and the beach starts on the other side of it. It faces due west. Come late,
  bring supper, and take the last train home with salt on your arms and the whole carriage to yourself.
</p>
<h2>At a glance</h2>
<table>
  <thead>
    <tr>
      <th>Beach</th>
      <th>Train</th>
      <th>Walk</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Pine Cove</td>
      <td>52 min</td>
      <td>10 min</td>
    </tr>
    <tr>
      <td>The Salt Steps</td>
      <td>58 min</td>
      <td>6 min</td>
    </tr>
    <tr>
      <td>Lighthouse Sands</td>
      <td>67 min</td>
      <td>25 min</td>
    </tr>
    <tr>
      <td>Viaduct Bay</td>
      <td>74 min</td>
      <td>12 min</td>
    </tr>
    <tr>
      <td>The End of the Line</td>
      <td>90 min</td>
      <td>1 min</td>
    </tr>
  </tbody>
</table>
<h2>Before you go</h2>
<h3>What to pack</h3>
<ul>
  <li>More water than you think, since only one of the five has a tap</li>
  <li>Shoes that can get wet</li>
  <li>Coins for the kiosk</li>
  <li>A jumper for the air conditioning on the way back</li>
</ul>
<h3>Guessing the tide</h3>
<p>
  Low tide comes about fifty minutes later each day. If you know today’s, <code>lowTide</code> gives you a fair guess
  for the weekend:
</p>
<pre><code>function lowTide(hourToday, daysAhead) {
  const delay = (daysAhead * 50) / 60;
  return (hourToday + delay) % 24;
}</code></pre>
<h3>Getting home</h3>
<ol>
  <li>Photograph the timetable when you arrive.</li>
  <li>Aim for the last train but one.</li>
  <li>Wave at the driver, because the small halts are request stops.</li>
</ol>
<p>
  If it rains, stay in town and <a href="https://citywalks.example/lisbon-by-tram">ride the tram</a> instead. The
  beaches will be there next Sunday.
</p>
