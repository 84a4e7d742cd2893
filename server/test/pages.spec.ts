import request from 'supertest';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

describe('public pages', () => {
  it('answers a browser with an HTML error page', async () => {
    const response = await request(server.url).get('/unknown').accept('html');

    expect(response).toMatchObject({ status: 404, type: 'text/html' });
    expect(response.text).toContain('<h1>Page not found</h1>');
  });

  it('answers an API client with a JSON error', async () => {
    const response = await request(server.url).get('/unknown');

    expect(response.body).toMatchObject({ statusCode: 404, code: 'NOT_FOUND' });
  });

  it('forbids scripts, caching, indexing and referrers', async () => {
    const response = await request(server.url).get('/unknown').accept('html');

    expect(response.headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'; script-src 'none'"),
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
  });

  it.each([
    ['/assets/page.css', 'text/css'],
    ['/assets/icons.svg', 'image/svg+xml'],
    ['/assets/font/wght.css', 'text/css'],
    ['/assets/font/files/kantumruy-pro-latin-wght-normal.woff2', 'font/woff2'],
  ])('serves %s as %s', async (assetPath, type) => {
    expect(await request(server.url).get(assetPath)).toMatchObject({ status: 200, type });
  });
});
