import { expect, test } from '@playwright/test';
import { VIEWPORTS } from '../support/device.js';
import { findClippedRows, findLayoutViolations } from '../support/layoutAudit.js';
import { findAxeViolations } from '../support/screenCapture.js';

const TARGET_STYLE = 'width: 56px; height: 56px';
const COVER_STYLE = 'position: fixed; top: 8px; background: white';
const SENTENCE = 'Tea with Claire in the garden';

const FAULTS = [
  {
    name: 'a control without a role',
    html: `<div tabindex="0" style="${TARGET_STYLE}; cursor: pointer">Yes</div>`,
    expected: 'control has no role',
  },
  {
    name: 'a control whose only text is an icon glyph',
    html: `<button style="${TARGET_STYLE}">&#xF101;</button>`,
    expected: 'control has no label',
  },
  {
    name: 'a small target',
    html: '<button style="width: 56px; height: 48px">Yes</button>',
    expected: 'target is 56x48',
  },
  {
    name: 'text cut off by its container',
    html: `<p style="width: 80px; height: 20px; overflow: hidden">${SENTENCE}</p>`,
    expected: 'text is clipped',
  },
  {
    name: 'text truncated with an ellipsis',
    html: `<p style="width: 80px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis">${SENTENCE}</p>`,
    expected: 'text is clipped',
  },
  {
    name: 'text past the right edge',
    html: `<p style="margin-left: 360px; white-space: nowrap">${SENTENCE}</p>`,
    expected: 'off screen',
  },
  {
    name: 'text below a screen that does not scroll',
    html: `<p style="padding-top: 900px">${SENTENCE}</p>`,
    expected: 'off screen',
  },
  {
    name: 'text that overflows onto the text below it',
    html: `<div style="width: 120px; height: 20px">${SENTENCE}</div><div>Tomorrow</div>`,
    expected: 'text overlaps',
  },
  {
    name: 'text that overflows onto the text beside it',
    html: `<div style="display: flex"><div style="width: 80px; white-space: nowrap">${SENTENCE}</div>Tomorrow</div>`,
    expected: 'text overlaps',
  },
  {
    name: 'overlapping text below the visible part of a list',
    html: `<div style="height: 100px; overflow-y: auto"><div style="margin-top: 900px; height: 0">${SENTENCE}</div>Tomorrow</div>`,
    expected: 'text overlaps',
  },
  {
    name: 'lines that overlap each other',
    html: `<p style="width: 120px; line-height: 4px">${SENTENCE}</p>`,
    expected: 'text overlaps',
  },
  {
    name: 'a word broken across lines',
    html: '<p style="width: 40px; overflow-wrap: anywhere">Noticeboard</p>',
    expected: 'word is broken',
  },
  {
    name: 'a missing translation',
    html: '<p>[missing "fr.home.title" translation]</p>',
    expected: 'unresolved value',
  },
  { name: 'an undefined value', html: '<p>From undefined</p>', expected: 'unresolved value' },
];

const VALID_LAYOUTS = [
  { name: 'a full-size control', html: `<button style="${TARGET_STYLE}">Yes</button>` },
  {
    name: 'text that scrolls',
    html: `<p style="width: 80px; height: 20px; overflow-y: auto">${SENTENCE}</p>`,
  },
  { name: 'tight lines', html: `<p style="width: 80px; line-height: 1">${SENTENCE}</p>` },
  {
    name: 'text that scrolls under the tab bar',
    html: `<div style="overflow-y: auto">${SENTENCE}</div><nav style="${COVER_STYLE}">Home</nav>`,
  },
  {
    name: 'text under a sheet',
    html: `<div aria-hidden="true">${SENTENCE}</div><div role="dialog" style="${COVER_STYLE}">Share</div>`,
  },
  {
    name: 'text under a snackbar',
    html: `<div>${SENTENCE}</div><div role="status" style="${COVER_STYLE}">Saved</div>`,
  },
];

const ROW_HTML = '<div data-testid="keep-together"><div>Tomorrow</div><div>Hairdresser</div></div>';
const LINE_HTML = '<div>Hairdresser</div>';

// Each line is 20 px high.
const SCROLL_VIEWS = [
  { name: 'a line clipped by the bottom edge', html: LINE_HTML, height: 210, expectedCount: 1 },
  {
    name: 'a line clipped by the top edge',
    html: LINE_HTML,
    height: 210,
    offset: 10,
    expectedCount: 1,
  },
  { name: 'a row clipped between its lines', html: ROW_HTML, height: 220, expectedCount: 1 },
  { name: 'whole lines', html: LINE_HTML, height: 220, expectedCount: 0 },
  { name: 'whole rows', html: ROW_HTML, height: 200, offset: 40, expectedCount: 0 },
];

function setBody(page, html) {
  return page.setContent(
    `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Audit</title><body style="overflow: hidden">${html}`,
  );
}

test.use({ isMobile: true, viewport: VIEWPORTS.phone });

for (const { name, html, expected } of FAULTS) {
  test(`the layout audit reports ${name}`, async ({ page }) => {
    await setBody(page, html);

    expect(await page.evaluate(findLayoutViolations)).toEqual([expect.stringContaining(expected)]);
  });
}

for (const { name, html } of VALID_LAYOUTS) {
  test(`the layout audit accepts ${name}`, async ({ page }) => {
    await setBody(page, html);

    expect(await page.evaluate(findLayoutViolations)).toEqual([]);
  });
}

for (const { name, html, height, offset = 0, expectedCount } of SCROLL_VIEWS) {
  test(`the audit finds ${expectedCount} clipped rows with ${name}`, async ({ page }) => {
    const style = `height: ${height}px; line-height: 20px; overflow-y: auto`;
    await setBody(page, `<main style="${style}">${html.repeat(20)}</main>`);
    await page.getByRole('main').evaluate((main, top) => main.scrollTo({ top }), offset);

    expect(await page.evaluate(findClippedRows)).toHaveLength(expectedCount);
  });
}

test('axe reports a fault that appears after its first analysis of a page', async ({ page }) => {
  await setBody(page, '<input aria-label="Title">');
  expect(await findAxeViolations(page)).toEqual([]);

  await page.getByRole('textbox').evaluate((input) => input.removeAttribute('aria-label'));

  expect(await findAxeViolations(page)).toEqual([expect.stringMatching(/^label:/)]);
});
