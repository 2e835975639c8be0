import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:https';

const NEW_CERTIFICATE = 'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=localhost';

/** Runs in the platform's page, and shows what that page was let do. */
async function reportPowers() {
  const report = { room: location.pathname, messages: 0 };
  const show = (fields) => {
    document.querySelector('output').textContent = JSON.stringify(Object.assign(report, fields));
  };
  const works = (attempt) =>
    Promise.resolve()
      .then(attempt)
      .then(
        () => true,
        () => false,
      );
  const captures = (wanted) =>
    works(async () => (await navigator.mediaDevices.getUserMedia(wanted)).getTracks()[0].stop());
  addEventListener('message', () => show({ messages: report.messages + 1 }));
  show({
    camera: await captures({ video: true }),
    microphone: await captures({ audio: true }),
    screen: document.featurePolicy.allowsFeature('display-capture'),
    autoplay: document.featurePolicy.allowsFeature('autoplay'),
    readsApp: await works(() => parent.localStorage.length),
  });
}

const PAGE = `<!doctype html><html lang="en"><title>School meeting</title>
<body style="background: white; overflow-wrap: anywhere"><output>{}</output>
<script>(${reportPowers})()</script></body></html>`;

/** Stands in for a school's own meeting platform, on an https origin of its own. */
export async function startPlatform() {
  const pem = execFileSync('openssl', NEW_CERTIFICATE.split(' '), { stdio: 'pipe' });
  const requests = [];
  const server = createServer({ key: pem, cert: pem }, (req, res) => {
    requests.push({ url: req.url, headers: req.headers });
    res.setHeader('content-type', 'text/html').end(PAGE);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `https://127.0.0.1:${server.address().port}`,
    requests,
    stop: () => server.close().closeAllConnections(),
  };
}
