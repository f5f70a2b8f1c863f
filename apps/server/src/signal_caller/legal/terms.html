<p>By using Signal Caller you agree to these terms.</p>

<h2>What the app does</h2>
<p>
  Signal Caller describes past NFL games. It doesn’t predict results or give betting advice. Game
  data can be late, incomplete or corrected afterwards, so the app is provided as is, and your
  lineup decisions are your own.
</p>

<h2>Your account</h2>
<p>
  Your account is for your own use. Each plan has daily run limits, which reset at midnight US
  Eastern. Don’t work around them or disrupt the service. You’re welcome to share your results.
</p>

<h2>Elite</h2>
<ul>
  <li>
    Elite is a subscription billed by the App Store or Google Play, at the price and for the period
    shown before you buy.
  </li>
  <li>
    It renews automatically until you cancel in your store’s subscription settings. Cancel at least
    24 hours before the renewal date to avoid the next charge.
  </li>
  <li>After you cancel, you keep Elite until the end of the period you paid for.</li>
  <li>Refunds are handled by the store, and a refund can end Elite at once.</li>
  <li>One subscription covers one Signal Caller account.</li>
  <li>When Elite ends, saved items become read-only and are deleted after 90 days.</li>
</ul>

<h2>Game data</h2>
<p>
  Data from <a href="https://github.com/nflverse">nflverse</a> (<a
    href="https://creativecommons.org/licenses/by/4.0/"
    >CC BY 4.0</a
  >), modified. Not affiliated with the NFL.
</p>

<h2>Contact</h2>
<p>Write to <a href="mailto:$support_email">$support_email</a>.</p>
