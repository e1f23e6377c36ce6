import type { LegalDocumentId } from '../../src/domain/legal';
import { legalDocument } from '../../src/features/legal/documents';
import type { Owner } from '../../src/services/owner';
import { EXAMPLE_OWNER, UNSET_OWNER } from './owners';

const DOCUMENTS: LegalDocumentId[] = ['privacy', 'transmission', 'commerce', 'licences'];

describe.each([
  ['ja', '（未設定）', ['IPアドレス', '識別子', '操作情報', '診断情報']],
  ['en', '(not yet set)', ['ip address', 'identifiers', 'interactions', 'diagnostic']],
] as const)('in %s', (language, notSet, sentToGoogle) => {
  function textOf(id: LegalDocumentId, owner: Owner): string {
    return legalDocument(id, language, owner)
      .sections.map(({ body }) => body)
      .join('\n');
  }

  test.each(['privacy', 'transmission', 'commerce'] as const)('%s marks unset details', (id) => {
    expect(textOf(id, UNSET_OWNER)).toContain(notSet);
    expect(textOf(id, UNSET_OWNER)).not.toMatch(/null|undefined/);
    expect(textOf(id, EXAMPLE_OWNER)).not.toContain(notSet);
    expect(textOf(id, EXAMPLE_OWNER)).toContain(EXAMPLE_OWNER.contactEmail);
  });

  test.each(Object.values(EXAMPLE_OWNER.seller))('the terms of sale give %s', (detail) => {
    expect(textOf('commerce', EXAMPLE_OWNER)).toContain(detail);
  });

  test.each(['privacy', 'transmission'] as const)('%s says what the ad SDK sends', (id) => {
    const text = textOf(id, UNSET_OWNER);

    expect(text).toContain('Google LLC');
    expect(sentToGoogle.filter((item) => !text.toLowerCase().includes(item.toLowerCase()))).toEqual(
      [],
    );
  });

  test('the licences carry their copyright notices and terms', () => {
    const text = textOf('licences', UNSET_OWNER);

    expect(text).toContain('Copyright (c) Meta Platforms, Inc. and affiliates.');
    expect(text).toContain('Permission is hereby granted, free of charge');
  });
});

test.each(DOCUMENTS)('%s has as many sections in each language, each headed apart', (id) => {
  const ja = legalDocument(id, 'ja', UNSET_OWNER).sections.map(({ heading }) => heading);
  const en = legalDocument(id, 'en', UNSET_OWNER).sections.map(({ heading }) => heading);

  expect(ja.length).toBeGreaterThan(0);
  expect([en.length, new Set(ja).size, new Set(en).size]).toEqual(Array(3).fill(ja.length));
});
