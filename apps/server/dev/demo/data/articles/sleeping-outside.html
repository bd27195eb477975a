<p>
  On the first night in the tent I lay awake until one, as I do at home. On the third I was asleep by ten and woke,
  without an alarm, a few minutes before the sun reached the ridge. Nothing had changed except the light.
</p>
<p>
  Indoors, our days are dim and our evenings are bright, and the body has trouble telling them apart. Outside, even a
  grey morning is many times brighter than an office, and dusk is a slow, unmistakable signal.
</p>
<h2>What I kept</h2>
<p>
  I cannot live on a mountain, but three habits came home with me. I drink my first coffee on the balcony, whatever the
  weather. I turn off the ceiling lights after dinner. And I keep the bedroom cold enough to want the blanket. It is not
  quite the tent, but most nights it is close.
</p>
