{{define "title"}}Delete your account{{end}} {{define "content"}}
<p>
  You can delete your Tammeni account at any time. It takes effect at once and
  cannot be undone.
</p>

<h2>How to delete it</h2>
<ol>
  <li>
    Open Tammeni and sign in with the same Google or Apple account, on any
    phone.
  </li>
  <li>Open Settings and tap Delete account.</li>
  <li>Read what will happen. If we owe you money, tell us where to send it.</li>
  <li>Confirm.</li>
</ol>

<h2>What happens</h2>
<ul>
  <li>
    Your upcoming appointments are cancelled, and the paid ones are refunded.
  </li>
  <li>
    Your profile, messages, photos, visit reasons and care team are removed. A
    doctor's profile, license photo and working hours are removed too.
  </li>
  <li>
    You are signed out on every device, and the link to your Apple account, if
    you used one, is revoked.
  </li>
  <li>If you sign in again, you start with a new, empty account.</li>
</ul>

<h2>What we keep</h2>
<ul>
  <li>
    Signed outcomes, as the law requires. Each includes the patient's name and
    date of birth, and the doctor's name and syndicate number.
  </li>
  <li>A minimal record of each payment and the time of its appointment.</li>
  <li>
    The details of a transfer or a refund that is still open, until we have
    settled it.
  </li>
</ul>
<p>Read more in our <a href="privacy?locale=en">privacy policy</a>.</p>
{{end}}
