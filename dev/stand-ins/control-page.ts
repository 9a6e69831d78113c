import escapeHtml from 'escape-html';
import Fastify from 'fastify';

import { faultSchema, type FaultProxy } from '@/dev/stand-ins/fault-proxy';
import type { Inbox, InboxMessage } from '@/dev/stand-ins/inbox';

const SHOWN_MESSAGE_COUNT = 30;

function renderMessage({ to, subject, text, receivedAt }: InboxMessage): string {
  return `<article><small>${escapeHtml(`${to} · ${receivedAt}`)}</small>
    <h3>${escapeHtml(subject)}</h3><p>${escapeHtml(text)}</p></article>`;
}

function renderFaultButtons(proxy: FaultProxy): string {
  const buttons = faultSchema.shape.mode.options.map(
    (mode) =>
      `<button formaction="/fault/${mode}" ${mode === proxy.getFault().mode ? 'disabled' : ''}>${mode}</button>`,
  );
  return `<h2>Sync fault</h2><form method="post" enctype="text/plain">${buttons.join(' ')}</form>`;
}

function renderPage(inbox: Inbox, proxy?: FaultProxy): string {
  return `<!DOCTYPE html><meta charset="utf-8"><meta http-equiv="refresh" content="5"><title>Bitiki inbox</title>
    <style>body { font-family: sans-serif; max-width: 40rem; margin: 2rem auto; } article { border-top: 1px solid; }</style>
    ${proxy ? renderFaultButtons(proxy) : ''}<h2>Inbox</h2>
    ${inbox.listMessages().slice(0, SHOWN_MESSAGE_COUNT).map(renderMessage).join('') || '<p>No message yet.</p>'}`;
}

/** A page on loopback that shows the inbox and sets the proxy's fault. */
export async function startControlPage(
  port: number,
  inbox: Inbox,
  proxy?: FaultProxy,
): Promise<{ url: string; close: () => Promise<void> }> {
  const app = Fastify({ forceCloseConnections: true });
  app.get('/', (_request, reply) => reply.type('text/html').send(renderPage(inbox, proxy)));
  app.get<{ Querystring: { to?: string } }>('/messages', (request) => inbox.listMessages(request.query.to));
  app.post('/fault/:mode', (request, reply) => {
    proxy?.setFault(faultSchema.parse(request.params));
    return reply.redirect('/', 303);
  });
  return { url: await app.listen({ host: '127.0.0.1', port }), close: () => app.close() };
}
