<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <noscript>The preview needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="system"><p class="loading controls">Loading the app…</p></div>

    <template id="desk">
      <main class="desk">
        <div class="frame"><iframe name="screen" title="Phone" src="/"></iframe></div>
        <header class="desk-header controls">
          <div class="desk-title">
            <h1>Milestones preview</h1>
            <p class="muted">The real app on a simulated phone. These controls play the world around it.</p>
          </div>
          <fieldset class="segments" aria-label="Show the controls of">
            <label><input type="radio" name="controlled" checked />First</label>
            <label><input type="radio" name="controlled" id="control-second" />Second</label>
          </fieldset>
          <label class="switch"
            >Second device<input type="checkbox" role="switch" id="second-device"
          /></label>
        </header>
        <div id="panel-slot"></div>
      </main>
    </template>
  </body>
</html>
