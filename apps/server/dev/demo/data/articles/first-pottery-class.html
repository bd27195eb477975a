<p>
  Your first bowl will be an ashtray, and your second will be a slightly taller ashtray. This is normal. Nearly all of
  the first evening at the wheel goes into centring, which means persuading a lump of wet clay to spin without wobbling.
</p>
<p>
  Brace your elbows against your knees, lean in with your weight instead of your arms, and let go slowly. Most pots are
  lost in the letting go.
</p>
<h2>What to bring</h2>
<p>
  Short nails, old trousers and a towel. Leave your rings and your watch at home, and your phone in your coat: for two
  hours your hands will be too muddy to touch it, which many people find is the real reason that they come back.
</p>
