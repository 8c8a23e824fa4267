import { describe, expect, it } from 'vitest';
import { parseFriendCode, parseInvitationLink } from './friends.ts';

describe('parseFriendCode', () => {
  it.each([
    'K7M4QX2P',
    ' k7m4qx2p\n',
    'K7M4-QX2P',
    'k7m4 – qx2p',
    'K 7 M 4 Q X 2 P',
    '\u200eK7M4\u00a0QX2P\u202c',
    'Ｋ７Ｍ４ＱＸ２Ｐ',
    '"K7M4QX2P"',
    'pinecap://friends/k7m4qx2p/',
    'Add me on Pinecap. My code is K7M4QX2P\npinecap://friends/K7M4QX2P',
    '[08/10 09:41] Marc: here K7M4 QX2P, whatever you find',
    'my code is k7m4qx2p.',
  ])('reads %j', (text) => {
    expect(parseFriendCode(text)).toBe('K7M4QX2P');
  });

  it('maps letters that no code contains to the characters that they resemble', () => {
    expect(parseFriendCode('bgsuzAAA')).toBe('865V2AAA');
  });

  it.each(['', 'K7M4QX2', 'K7M4QX2PP', 'https://example.com/menu', 'K7M4QX2P or R3HD9TWA'])(
    'finds no code in %j',
    (text) => {
      expect(parseFriendCode(text)).toBeUndefined();
    },
  );
});

describe('parseInvitationLink', () => {
  it.each(['pinecap://spots/K7M4QX2P', 'pinecap://friends/', 'pinecap://friends/K7M4QX2PP'])(
    'ignores %s',
    (url) => {
      expect(parseInvitationLink(url)).toBeUndefined();
    },
  );
});
