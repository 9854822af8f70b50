import { expect, test } from './support/fixtures';
import { leavesLoopback } from './support/loopback';

// These URLs are only parsed. None of them is requested.
const LOCAL_URLS = [
  'http://127.0.0.1:8081/index.js',
  'http://localhost:8081/',
  'ws://[::1]:8081/hot',
  'blob:http://127.0.0.1:8081/5d2e',
  'data:,',
];
const REMOTE_URLS = [
  'https://example.test/',
  'wss://example.test/socket',
  'http://192.0.2.1/',
  'http://localhost.example.test/',
  'http://127.0.0.1.example.test/',
  'http://127.0.0.1@example.test/',
];

const selectBlockedUrls = (urls) => urls.filter((url) => leavesLoopback(new URL(url)));

test('the network guard allows loopback and in-memory URLs', () => {
  expect(selectBlockedUrls(LOCAL_URLS)).toEqual([]);
});

test('the network guard blocks other hosts, also those whose names resemble loopback', () => {
  expect(selectBlockedUrls(REMOTE_URLS)).toEqual(REMOTE_URLS);
});
