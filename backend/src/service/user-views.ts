// A user's row as others see it, and as they see it themselves.
import type { Preference } from '@carpool/domain/contracts/fields';
import type { IdFailure, IdStatus, Person, PublicProfile, Role, User } from '@carpool/domain/contracts/user-contract';
import type { Language } from '@carpool/domain/utils/text';
import type { PersonRow, UserRow } from '../dao/user-dao';

export function toPerson({ id, name, photoId, idStatus, ratingSum, ratingCount }: PersonRow): Person {
  return {
    id,
    name,
    photoUrl: photoId && `/photos/${photoId}`,
    idStatus: idStatus as IdStatus,
    ratingAvg: ratingCount && Math.round((10 * ratingSum) / ratingCount) / 10,
    ratingCount,
  };
}

export function toPublicProfile(row: UserRow): PublicProfile {
  return {
    ...toPerson(row),
    roles: row.roles as Role[],
    prefs: row.prefs as Preference[],
    createdAt: row.createdAt.toISOString(),
  };
}

export function toUser(row: UserRow): User {
  return {
    ...toPublicProfile(row),
    authUid: row.authUid,
    contact: row.contact ?? '',
    language: row.language as Language,
    outsideNotices: row.outsideNotices,
    idFailure: row.idFailure as IdFailure | null,
    idTriesLeft: row.idTriesLeft,
    payoutAccountId: row.payoutAccountId,
    strikes: row.strikes,
    isAgent: row.isAgent,
  };
}
