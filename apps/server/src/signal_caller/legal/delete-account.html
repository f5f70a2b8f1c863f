<ol>
  <li>Open Signal Caller and sign in.</li>
  <li>Open the menu and choose <b>Account</b>.</li>
  <li>Tap <b>Delete my data</b> and confirm.</li>
</ol>
<p>
  No longer have the app? Write to <a href="mailto:$support_email">$support_email</a> from the
  address you signed in with, and we’ll delete your account for you.
</p>

<h2>What is deleted</h2>
<p>
  Your e-mail address, run counts, saved items, sign-in records and subscription record are deleted
  at once, and every phone is signed out. This can’t be undone.
</p>

<h2>If you have Elite</h2>
<ul>
  <li>
    <b>Google Play:</b> we cancel your subscription. We keep only Google’s reference for it, and
    only until Google confirms the cancellation.
  </li>
  <li>
    <b>App Store:</b> Apple doesn’t let us cancel for you. Billing continues until you
    <a href="https://apps.apple.com/account/subscriptions">cancel in your Apple subscriptions</a>.
  </li>
</ul>
