<p>
  More houseplants die of attention than of neglect. Roots need air as much as water, and soil that never dries out
  gives them none. The cure is to stop watering by the calendar and start watering by weight.
</p>
<p>
  Lift the pot just after a good soak and remember how it feels. Lift it again every few days. When it surprises you by
  how light it is, carry it to the sink, drench it, and let it drain.
</p>
<h2>Reading the leaves</h2>
<ul>
  <li>Yellow and soft: too much water</li>
  <li>Brown and crisp at the edge: too little, or a radiator</li>
  <li>Long, pale stems: move it nearer to the window</li>
</ul>
<p>
  In winter most plants are barely growing, and want about half of what they drank in July. If you are unsure, wait
  until the weekend.
</p>
