<p>
  Most sourdough recipes are written for people who are at home all day. This one fits around a job: ten minutes of work
  in the evening, a night on the counter, a day in the fridge, and bread for dinner.
</p>
<h2>The dough</h2>
<p>
  Mix 500 g of strong flour, 350 g of water, 50 g of starter and 10 g of salt. Rest it for half an hour, then fold it
  over itself until it resists. Cover the bowl and go to bed.
</p>
<h2>The bake</h2>
<p>
  In the morning, shape the dough into a tight ball and put it in the fridge. When you get home, heat a lidded pot as
  far as your oven goes. Score the loaf, and bake it for twenty minutes with the lid on and twenty-five with it off.
</p>
<p>
  Go darker than feels safe, since that is where the flavour is. Then wait an hour before you cut it. Nobody has ever
  managed this, but it is good to have something to aim for.
</p>
