<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Workout Partner: two phones</title>
    <link rel="icon" href="../src/assets/mark.svg" />
    <link rel="stylesheet" href="./twoPhones.css" />
  </head>
  <body>
    <aside>
      <h1>Workout Partner</h1>
      <p>
        Sign in on both phones. Tap <b>Create duo</b> on one, and enter its code
        under <b>Join with code</b> on the other. Then log a session.
      </p>
      <h2>Clock</h2>
      <p id="now"></p>
      <button id="next-day">Jump a day</button>
      <button id="week-close">Jump to the week's close</button>
      <p id="problem" role="alert"></p>
      <h2>Pushes</h2>
      <ol id="pushes" aria-label="Pushes"></ol>
    </aside>
    <main>
      <figure>
        <iframe title="Alex's phone" src="/phone.html?phone=Alex"></iframe>
        <figcaption>
          <a href="/phone.html?phone=Alex">Open Alex's phone alone</a>
        </figcaption>
      </figure>
      <figure>
        <iframe title="Sam's phone" src="/phone.html?phone=Sam"></iframe>
        <figcaption>
          <a href="/phone.html?phone=Sam">Open Sam's phone alone</a>
        </figcaption>
      </figure>
    </main>
    <script type="module" src="./twoPhones.ts"></script>
  </body>
</html>
