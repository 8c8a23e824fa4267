import type { ContentType } from '@pinecap/contracts/finds';
import type { Operation } from './operations.ts';

export interface Content {
  index: number;
  owner: number;
  isForFriends: boolean;
  isPublic: boolean;
  isNearby: boolean;
  reporters: Set<number>;
}

const getPairKey = (from: number, to: number) => `${from}>${to}`;

/** The visibility rules in memory. Users and content are identified by index. */
export class Oracle {
  private readonly friendships = new Set<string>();
  private readonly removals = new Set<string>();
  private readonly blocks = new Set<string>();
  /** A user cannot save a spot or a find under an id that they have deleted. */
  private readonly spotTombstones = new Set<string>();
  private readonly findTombstones = new Set<string>();
  private readonly contents = {
    find: new Map<number, Content>(),
    spot: new Map<number, Content>(),
  };

  areFriends(user: number, otherUser: number): boolean {
    return this.friendships.has(getPairKey(user, otherUser));
  }

  hasBlocked(user: number, otherUser: number): boolean {
    return this.blocks.has(getPairKey(user, otherUser));
  }

  isOwner(user: number, contentType: ContentType, index: number): boolean {
    return this.contents[contentType].get(index)?.owner === user;
  }

  listVisibleContent(viewer: number, contentType: ContentType): Content[] {
    return [...this.contents[contentType].values()].filter((content) =>
      this.canSee(viewer, content),
    );
  }

  applyOperation(operation: Operation): void {
    const { user } = operation;
    switch (operation.type) {
      case 'addFriend':
        return this.addFriend(user, operation.otherUser);
      case 'removeFriend':
        return this.removeFriend(user, operation.otherUser);
      case 'block':
        if (user !== operation.otherUser) this.blocks.add(getPairKey(user, operation.otherUser));
        return this.removeFriend(user, operation.otherUser);
      case 'unblock':
        this.blocks.delete(getPairKey(user, operation.otherUser));
        return;
      case 'saveFind':
        if (!operation.usesOwnPhoto) return;
        if (this.findTombstones.has(getPairKey(user, operation.contentIndex))) return;
        return this.saveContent('find', {
          index: operation.contentIndex,
          owner: user,
          isForFriends: operation.visibility === 'friends',
          isPublic: operation.visibility === 'public',
          isNearby: operation.isNearby,
        });
      case 'saveSpot':
        if (this.spotTombstones.has(getPairKey(user, operation.contentIndex))) return;
        return this.saveContent('spot', {
          index: operation.contentIndex,
          owner: user,
          isForFriends: operation.sharedFriends,
          isPublic: operation.onWall,
          isNearby: true,
        });
      case 'delete':
        return this.deleteContent(user, operation.contentType, operation.contentIndex);
      case 'report':
        this.listVisibleContent(user, operation.contentType)
          .find(({ index }) => index === operation.contentIndex)
          ?.reporters.add(user);
    }
  }

  private canSee(viewer: number, { owner, isForFriends, isPublic, reporters }: Content): boolean {
    if (viewer === owner) return true;
    if (this.hasBlocked(viewer, owner) || this.hasBlocked(owner, viewer)) return false;
    if (reporters.has(viewer)) return false;
    return isPublic || (isForFriends && this.areFriends(viewer, owner));
  }

  private addFriend(user: number, otherUser: number): void {
    if (user === otherUser || this.removals.has(getPairKey(otherUser, user))) return;
    if (this.hasBlocked(user, otherUser) || this.hasBlocked(otherUser, user)) return;
    this.removals.delete(getPairKey(user, otherUser));
    this.friendships.add(getPairKey(user, otherUser)).add(getPairKey(otherUser, user));
  }

  private removeFriend(user: number, otherUser: number): void {
    if (!this.areFriends(user, otherUser)) return;
    this.friendships.delete(getPairKey(user, otherUser));
    this.friendships.delete(getPairKey(otherUser, user));
    this.removals.add(getPairKey(user, otherUser));
  }

  private deleteContent(user: number, contentType: ContentType, index: number): void {
    if (contentType === 'spot') this.spotTombstones.add(getPairKey(user, index));
    if (!this.isOwner(user, contentType, index)) return;
    if (contentType === 'find') this.findTombstones.add(getPairKey(user, index));
    this.contents[contentType].delete(index);
  }

  private saveContent(contentType: ContentType, content: Omit<Content, 'reporters'>): void {
    const existing = this.contents[contentType].get(content.index);
    if (existing && existing.owner !== content.owner) return;
    const reporters = existing?.reporters ?? new Set();
    this.contents[contentType].set(content.index, { ...content, reporters });
  }
}
