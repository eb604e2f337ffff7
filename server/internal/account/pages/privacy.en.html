{{define "title"}}Privacy policy{{end}} {{define "content"}}
<p>
  Tammeni lets you book a licensed Egyptian doctor and see them by video. This
  page says what we keep about you, who can see it, and what you can do about
  it.
</p>

<h2>What we keep</h2>
<ul>
  <li>
    <b>Your account:</b> the identifier that Google or Apple gives us, your
    language and your signed-in devices.
  </li>
  <li>
    <b>Your profile:</b> your name, date of birth, sex and phone number, and
    when you agreed to the processing of your health data.
  </li>
  <li>
    <b>Your care:</b> appointments and their reasons, messages and photos, and
    the outcomes that doctors write.
  </li>
  <li>
    <b>Your payments:</b> the amount, the transfer method, the sender's number
    or address, the receipt, and where to send a refund.
  </li>
  <li>
    <b>If you are a doctor:</b> your name, sex, specialty, syndicate number,
    license photo, profile and working hours.
  </li>
</ul>
<p>
  We use this data only to provide the service. We do not sell it or use it for
  advertising. Calls are not recorded.
</p>

<h2>Who can see it</h2>
<ul>
  <li>
    A doctor you book sees your name, age, sex, the reason for the visit and
    your messages with them.
  </li>
  <li>
    Booking adds that doctor to your care team, who can read your signed
    outcomes. You can revoke this at any time, and see when each doctor last
    opened your record.
  </li>
  <li>
    Our team sees your name, phone number, appointment times and transfer
    details, to confirm payments, send refunds and arrange another doctor. They
    never see the reason for a visit, a message or an outcome.
  </li>
  <li>
    A verified doctor's profile is visible to users of the app. The license
    photo is visible only to that doctor and our team.
  </li>
  <li>
    If the app crashes, it sends a technical report to Sentry with your user
    identifier and no health data.
  </li>
</ul>

<h2>How we protect it</h2>
<p>
  Your profile, visit reasons, messages, outcomes, transfer details and private
  images are encrypted on our servers and on their way to them. What the app
  saves on your phone is encrypted too. Our servers hold the keys, so that they
  can show the data to you and your care team.
</p>

<h2>Your choices</h2>
<ul>
  <li>Edit your profile or download a copy of your data in Settings.</li>
  <li>Choose who can read your record in Care team.</li>
  <li>
    Withdraw your consent by
    <a href="account-deletion?locale=en">deleting your account</a>.
  </li>
</ul>

<h2>How long we keep it</h2>
<p>
  We keep your data until you delete your account. After that we keep signed
  outcomes, as the law requires, and a minimal record of payments.
</p>

<h2>Age</h2>
<p>Tammeni is for people aged 18 or older.</p>
{{end}}
