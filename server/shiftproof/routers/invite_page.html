<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Your Shiftproof invite</title>
    <style>
      :root { color-scheme: light dark; --primary: #1c6ca9; --on-primary: #fff; --background: #f6f8fa; --surface: #fff; --border: #dfe4ea; --text: #111b24; --muted: #56626e; }
      @media (prefers-color-scheme: dark) {
        :root { --primary: #7dbbeb; --on-primary: #06263d; --background: #0d141b; --surface: #17212b; --border: #2a3744; --text: #eef3f7; --muted: #a3b0bd; }
      }
      body { max-width: 400px; margin: 0 auto; padding: 48px 16px 24px; background: var(--background); color: var(--text); font: 16px/22px Inter, system-ui, sans-serif; text-align: center; }
      h1 { margin: 16px 0 8px; font-size: 24px; line-height: 30px; }
      p, dt { color: var(--muted); }
      a { display: block; margin: 24px 0 32px; padding: 17px; border-radius: 12px; background: var(--primary); color: var(--on-primary); font-weight: 600; text-decoration: none; }
      dl { padding: 4px 16px 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); text-align: left; }
      dt { margin-top: 12px; font-size: 14px; }
      dd { margin: 0; font-weight: 600; overflow-wrap: anywhere; user-select: all; }
    </style>
  </head>
  <body>
    <svg width="64" height="64" viewBox="0 0 64 64" role="img" aria-label="Shiftproof">
      <rect width="64" height="64" rx="16" fill="#1c6ca9" />
      <g fill="none" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
        <path d="M49 32a17 17 0 1 1-11-16" stroke="#acd3f1" />
        <path d="m24 31 7 7 18-19" stroke="#fff" />
      </g>
    </svg>
    <main id="invite" hidden>
      <h1>You’re invited</h1>
      <p>Open this page on the phone that has the Shiftproof app.</p>
      <a id="open-app">Open in Shiftproof</a>
      <p>If nothing opens, install the app, tap “Use an invite” and enter these details.</p>
      <dl>
        <dt>Server address</dt>
        <dd id="server"></dd>
        <dt>Email</dt>
        <dd id="email"></dd>
        <dt>Invite code</dt>
        <dd id="code"></dd>
      </dl>
    </main>
    <main id="incomplete">
      <h1>Use the code in your email</h1>
      <p>This link could not be read. Open the Shiftproof app, tap “Use an invite” and enter the code.</p>
    </main>
    <script>
      const fragment = new URLSearchParams(location.hash.slice(1));
      const invite = {
        server: location.origin + location.pathname.replace(/\/join$/, ''),
        email: fragment.get('email'),
        code: fragment.get('code'),
      };
      if (invite.email && invite.code) {
        for (const [name, value] of Object.entries(invite)) {
          document.getElementById(name).textContent = value;
        }
        document.getElementById('open-app').href = `shiftproof://invite?${new URLSearchParams(invite)}`;
        document.getElementById('invite').hidden = false;
        document.getElementById('incomplete').hidden = true;
      }
      addEventListener('hashchange', () => location.reload());
    </script>
  </body>
</html>
