import { html } from './html';

test('text is escaped once, in content and in attributes, and nested markup is kept', () => {
  const alias = `"><img src='x'> & co`;
  const escaped = '&#34;&#62;&#60;img src=&#39;x&#39;&#62; &#38; co';
  const names = [html`<b>${alias}</b>`];
  expect(html`<p title="${alias}">${names}${false}</p>`.markup).toBe(
    `<p title="${escaped}"><b>${escaped}</b></p>`,
  );
});
