<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fanari fixture server</title>
    <link rel="icon" href="icon.svg" />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <img src="icon.svg" alt="" width="44" height="44" />
      <h1>Fixture server</h1>
      <p id="status" role="status"></p>
    </header>
    <main>
      <section>
        <h2>Faults</h2>
        <p>A delay outlasts the client’s timeout. Either drop switch also cuts the radio stream.</p>
        <form id="faults">
          <fieldset>
            <legend>From the app to the API</legend>
            <label><input type="radio" name="api" value="none" />None</label>
            <label><input type="radio" name="api" value="delay" />Delay</label>
            <label><input type="radio" name="api" value="error" />Error 500</label>
            <label><input type="radio" name="api" value="drop" />Drop</label>
          </fieldset>
          <fieldset>
            <legend>From the server to its sources</legend>
            <label><input type="radio" name="sources" value="none" />None</label>
            <label><input type="radio" name="sources" value="delay" />Delay</label>
            <label><input type="radio" name="sources" value="error" />Error 500</label>
            <label><input type="radio" name="sources" value="drop" />Drop</label>
          </fieldset>
        </form>
      </section>
      <section>
        <h2>Publish</h2>
        <p>Changes a source. The server polls it within 10 seconds and applies its alert rules.</p>
        <div class="buttons">
          <button data-scenario="strong-quake">Magnitude 4.3 earthquake</button>
          <button data-scenario="breaking-story">Breaking story</button>
          <button data-scenario="theatre-event">New theatre event</button>
          <button data-scenario="top-beach">New top beach</button>
          <button data-scenario="imminent-flight">Flight in 90 seconds</button>
          <button id="restore" class="secondary">Restore the fixtures</button>
        </div>
      </section>
      <section>
        <h2>Received pushes</h2>
        <ul id="pushes"></ul>
        <p class="empty">
          None yet. Turn on an alert in the app’s Settings, then publish something.
        </p>
      </section>
      <section>
        <h2>Caught mail</h2>
        <ul id="mail"></ul>
        <p class="empty">None yet. Invitations, password resets and source failures arrive here.</p>
      </section>
    </main>
  </body>
</html>
