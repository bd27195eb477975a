<p>
  A budget with forty categories lasts until about the ninth of the month. One with three can last for years. On payday,
  split the money into what is already promised, what is for later, and what is for now.
</p>
<p>
  The first part covers rent, bills and anything else that arrives whether you like it or not. The second leaves for a
  savings account the same morning, before you have had time to get attached to it. Whatever remains is yours, and needs
  no further bookkeeping.
</p>
<p>
  Once a month, look through your receipts for ten minutes. You are not there to feel guilty. You are looking for the
  one thing that you paid for and did not enjoy, so that next month you can spend it on something that you will.
</p>
