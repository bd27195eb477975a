<p>
  One pan, twenty-five minutes, and nothing that you need to go out for. The only secret is to let the sauce thicken
  before the eggs go in: a spoon pulled through it should leave a path.
</p>
<h2>For two</h2>
<ul>
  <li>1 onion and 1 red pepper, thinly sliced</li>
  <li>3 cloves of garlic</li>
  <li>2 teaspoons of smoked paprika and 1 of cumin</li>
  <li>1 tin of whole tomatoes</li>
  <li>3 or 4 eggs</li>
  <li>Feta, parsley and bread, to serve</li>
</ul>
<h2>Method</h2>
<ol>
  <li>Soften the onion and pepper in plenty of olive oil, about eight minutes.</li>
  <li>Add the garlic and spices, and stir until the kitchen smells of them.</li>
  <li>Crush in the tomatoes, season, and simmer for ten minutes.</li>
  <li>Make a hollow for each egg, crack it in, cover, and cook on a low heat for five minutes.</li>
</ol>
<p>
  Take the pan off while the whites still look a little glassy, because they keep cooking on the way to the table. The
  sauce freezes well, so make double and next week’s dinner takes six minutes.
</p>
