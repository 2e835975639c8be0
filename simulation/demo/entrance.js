import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

import { storedSignIn } from '../storedSignIn.js';

const HOST = '127.0.0.1';

// Either side may hang up at any time, and pipeline then closes the other.
const join = (...streams) => pipeline(...streams, () => {});

const asScriptValue = (value) => JSON.stringify(value).replaceAll('<', '\\u003c');

/**
 * Stores a sign-in as the app itself does, and goes on to `path`. A browser's tabs share one
 * sign-in, so it asks before replacing someone else's.
 */
const signedInPage = (person, path) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><title>Virtual Classroom demo</title>
<body hidden style="font: 18px/1.5 system-ui; max-width: 30em; margin: 20vh auto; padding: 1em">
<h1>Open this link in a private window</h1>
<p>Someone else is signed in here, and a browser's tabs share one sign-in.</p>
<button style="font: inherit; padding: 0.5em 1em" onclick="enter()">Switch this window instead</button>
<script>
  const entry = ${asScriptValue(storedSignIn(person))};
  function enter() {
    localStorage.setItem(entry.name, entry.value);
    location.replace(${asScriptValue(path)});
  }
  const current = JSON.parse(localStorage.getItem(entry.name))?.state.user;
  if (current && current.email !== ${asScriptValue(person.user.email)}) document.body.hidden = false;
  else enter();
</script>`;

/**
 * Stands in front of the product on loopback and passes everything through, but for links that
 * hand the browser a sign-in that was made in the ordinary way. Only a page on the app's own origin
 * can do that, and this way neither the server nor the app needs to have one.
 */
export async function openEntrance(port, productPort) {
  const pages = new Map();

  const server = createServer(async (req, res) => {
    if (pages.has(req.url)) {
      const page = await pages.get(req.url)();
      res.writeHead(200, { 'content-type': 'text/html', 'cache-control': 'no-store' }).end(page);
      return;
    }
    const { method, url: path, headers } = req;
    const onward = request({ host: HOST, port: productPort, method, path, headers }, (answer) =>
      join(answer, res.writeHead(answer.statusCode, answer.headers)),
    );
    join(
      req,
      onward.on('error', () => res.destroy()),
    );
  });

  server.on('upgrade', ({ url, headers }, socket) => {
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    const onward = connect(productPort, HOST).setNoDelay();
    onward.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    join(socket, onward, socket);
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    /** The path of an unguessable link that opens `path` as whoever `signIn()` resolves to. */
    linkFor(signIn, path) {
      const link = `/demo/${randomBytes(12).toString('hex')}`;
      const explain = (error) => `Could not sign in. ${error.message}`;
      pages.set(link, () => signIn().then((person) => signedInPage(person, path), explain));
      return link;
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}
