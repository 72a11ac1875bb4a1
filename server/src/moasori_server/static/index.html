<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Moasori back office</title>
    <link rel="icon" href="favicon.svg" />
    <link rel="stylesheet" href="tokens.css" />
    <link rel="stylesheet" href="controls.css" />
    <link rel="stylesheet" href="layout.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header class="masthead">
      <div class="logo" lang="ko" aria-hidden="true">
        <span class="tile tone-brand">모</span><span class="tile tone-vowel">아</span
        ><span class="tile tone-warning">소</span><span class="tile tone-success">리</span>
      </div>
      <p class="product-name">Moasori <span class="secondary">Back office</span></p>
      <form id="sign-out-form" class="account" data-view="imports" hidden>
        <span id="operator-email" class="secondary"></span>
        <button class="button button-plain">Sign out</button>
        <p class="message tone-danger" role="alert"></p>
      </form>
    </header>

    <main>
      <section class="card narrow centered" data-view="loading">
        <p class="secondary" role="status">Loading…</p>
        <noscript><p>This page needs JavaScript.</p></noscript>
      </section>

      <section class="card narrow centered" data-view="unavailable" hidden>
        <h1>The server isn’t answering</h1>
        <p class="secondary">Check your connection, and that the database is running.</p>
        <button id="retry-button" class="button">Try again</button>
      </section>

      <form id="sign-in-form" class="card narrow" data-view="sign-in" method="post" hidden>
        <h1>Sign in</h1>
        <p class="secondary">For the operator who keeps the dictionary up to date.</p>
        <p id="sign-in-notice" class="message tone-brand" role="status"></p>
        <label>Email <input name="username" type="email" autocomplete="username" required /></label>
        <label
          >Password <input name="password" type="password" autocomplete="current-password" required
        /></label>
        <p class="message tone-danger" role="alert"></p>
        <button class="button">Sign in</button>
        <a class="link" href="#forgot">Forgot your password?</a>
      </form>

      <form id="forgot-form" class="card narrow" data-view="forgot" method="post" hidden>
        <h1>Reset your password</h1>
        <p class="secondary">We’ll email you a link that works for one hour.</p>
        <label>Email <input name="email" type="email" autocomplete="username" required /></label>
        <p class="message tone-danger" role="alert"></p>
        <p id="forgot-notice" class="message tone-success" role="status"></p>
        <button class="button">Send the link</button>
        <a class="link" href="#">Back to sign in</a>
      </form>

      <form id="reset-form" class="card narrow" data-view="reset" method="post" hidden>
        <h1>Choose a new password</h1>
        <p class="secondary">Use at least 12 characters. Every browser will be signed out.</p>
        <label
          >New password <input name="password" type="password" autocomplete="new-password" required
        /></label>
        <p class="message tone-danger" role="alert"></p>
        <button class="button">Save password</button>
        <a class="link" href="#forgot">Get a new link</a>
      </form>

      <div class="columns" data-view="imports" hidden>
        <form id="upload-form" class="card" method="post">
          <h1>Import the dictionary</h1>
          <p class="secondary">
            Upload the export of <span lang="ko">한국어기초사전</span>. Its English replaces the
            definitions of the words that it matches. If anything goes wrong, nothing changes.
          </p>
          <label class="drop-zone">
            <svg class="icon icon-large" aria-hidden="true"><use href="icons.svg#upload" /></svg>
            <strong id="file-name">Choose a file, or drop it here</strong>
            <span id="file-size" class="secondary">The ZIP or one XML file, up to 500 MB</span>
            <input name="file" type="file" accept=".zip,.xml" aria-label="Dictionary export" />
          </label>
          <div id="upload-status" class="upload-status" hidden>
            <progress id="upload-progress" max="100" aria-label="Upload"></progress>
            <span id="upload-percent" class="secondary"></span>
            <button id="cancel-button" class="button button-plain" type="button">Cancel</button>
          </div>
          <p class="message tone-danger" role="alert"></p>
          <button class="button">Upload and import</button>
        </form>

        <section class="card" aria-labelledby="imports-heading">
          <h2 id="imports-heading">Imports</h2>
          <p id="connection-notice" class="message tone-warning" role="status"></p>
          <div id="empty-state" class="empty-state centered" hidden>
            <span class="tile tile-large tone-brand" lang="ko" aria-hidden="true">책</span>
            <strong>No imports yet</strong>
            <p class="secondary">
              Learners see Moasori’s own definitions until you upload the export.
            </p>
          </div>
          <ol id="import-list" class="import-list"></ol>
          <p id="latest-status" class="visually-hidden" role="status"></p>
        </section>
      </div>
    </main>

    <footer class="secondary">
      <span lang="ko">한국어기초사전</span> is published by the National Institute of Korean
      Language under CC BY-SA 2.0 KR.
    </footer>

    <template id="import-template">
      <li>
        <div class="import-heading">
          <strong data-field="name"></strong>
          <span data-field="badge"
            ><svg class="icon" aria-hidden="true"><use /></svg><span data-field="status"></span
          ></span>
        </div>
        <progress max="100" aria-label="Import"></progress>
        <p data-field="summary"></p>
        <p class="secondary small" data-field="origin"></p>
      </li>
    </template>
  </body>
</html>
