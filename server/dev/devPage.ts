import { Router } from 'express';
import type { FakeEmailSender, FakePushSender } from './fakes.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const ROW_COUNT = 12;

export interface DevPageContent {
  emailSender: FakeEmailSender;
  pushSender: FakePushSender;
  links: Record<string, string>;
  testLogins: Record<string, string>;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderTable(title: string, rows: string[][]): string {
  const body = rows.map((cells) => `<tr>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join('')}</tr>`).join('');
  return `<h2>${title}</h2>${body ? `<table>${body}</table>` : '<p>None yet.</p>'}`;
}

function renderPage({ emailSender, pushSender, links, testLogins }: DevPageContent): string {
  const anchors = Object.entries(links).map(
    ([label, url]) => `<a href="${escapeHtml(url)}" target="_blank">${label}</a>`,
  );
  const emailRows = emailSender.emails.slice(-ROW_COUNT).map((email) => [email.to, email.subject]);
  const pushRows = pushSender.pushes.slice(-ROW_COUNT).map((push) => [push.title, push.body]);
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="refresh" content="5">
    <title>Dishbell development</title>
    <style>
      :root { color-scheme: light dark; font: 16px/1.5 system-ui; max-width: 720px; margin: auto; padding: 16px }
      td, a { padding-right: 24px }
    </style>
    <h1>Dishbell development</h1><p>${anchors.join('')}</p>
    ${renderTable('Sign-in codes', emailRows.reverse())}
    ${renderTable('Test logins', Object.entries(testLogins))}
    ${renderTable('Pushes', pushRows.reverse())}</html>`;
}

/** The page shows sign-in codes, so only this computer may open it. */
export function createDevRouter(content: DevPageContent): Router {
  const router = Router();
  router.use((request, _response, next) => {
    const isLoopback =
      LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '') && LOOPBACK_HOSTNAMES.includes(request.hostname);
    next(isLoopback ? undefined : 'router');
  });
  router.get('/', (_request, response) => response.send(renderPage(content)));
  router.get('/sign-in-codes/:email', (request, response) =>
    response.json({ code: content.emailSender.findSignInCode(request.params.email) }),
  );
  router.get('/pushes', (_request, response) => response.json(content.pushSender.pushes));
  return router;
}
