import { mergeProfiles } from '../../rules/profileMerge';
import type { Records } from '../../types/records';
import { mapGroupRecords, RECORD_FORMATS, type RecordGroup } from './recordFormats';

/** Three-way merge of `group`: applies to `stored` what changed from `base` to `current`. */
export function mergeGroup(
  group: RecordGroup,
  stored: Records,
  base: Records,
  current: Records,
): Partial<Records> {
  const merged = mapGroupRecords(group, name =>
    current[name] === base[name]
      ? stored[name]
      : RECORD_FORMATS[name].merge(stored[name], base[name], current[name]),
  );
  // `stored.profile` is null on a fresh install and in groups without the Profile.
  if (stored.profile === null || current.profile === null) {
    return merged;
  }
  const versions = { stored: stored.profile, base: base.profile, current: current.profile };
  return { ...merged, profile: mergeProfiles(versions, stored, { ...stored, ...merged }) };
}
