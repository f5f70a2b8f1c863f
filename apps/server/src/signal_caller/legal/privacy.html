<p>
  We keep only what the app needs to work. There are no ads, analytics or trackers, and we don’t
  sell your data.
</p>

<h2>What we keep</h2>
<ul>
  <li><b>Your e-mail address</b> and the date you joined, so that you can sign in.</li>
  <li><b>How many runs you make each day</b>, to apply your plan’s limits.</li>
  <li>
    <b>What you save</b>, with when you last opened it and where you left off. Saved items are
    deleted 90 days after Elite ends.
  </li>
  <li>
    <b>Your subscription</b>: the store’s reference for it, its status and its dates. We never see
    your card details.
  </li>
  <li>
    <b>Recent sign-in attempts</b>, with the code, e-mail address and IP address scrambled, to stop
    abuse. These are cleared within two hours.
  </li>
  <li><b>Server logs</b>, which can hold your IP address and what your app requested.</li>
</ul>
<p>Questions that you type in Ask are answered and not stored on our servers.</p>

<h2>Who else handles it</h2>
<p>
  Our hosting provider stores this data for us, and our mail provider receives your address to
  deliver sign-in codes. If you subscribe, Apple or Google receives a random account ID that links
  the purchase to your account. Everything between the app and our servers is encrypted in transit.
</p>

<h2>On your phone</h2>
<p>
  The app keeps your sign-in, recent players, drafts and an offline copy of your saved items.
  Signing out removes them.
</p>

<h2>Your choices</h2>
<p>
  You can <a href="delete-account">delete your account and data</a> at any time. For a copy of your
  data, or any question, write to <a href="mailto:$support_email">$support_email</a>.
</p>
