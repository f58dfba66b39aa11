import { ORG_ID } from '../../../../dev/testing/workspace';
import { selectStreams } from '../subscriptions';

describe('selectStreams', () => {
  it("takes the active site and then the user's own, up to 10", () => {
    const siteIds = Array.from({ length: 12 }, (_, index) => `site-${index}`);
    const membership = {
      orgId: ORG_ID,
      orgName: '',
      role: 'worker' as const,
      siteIds,
      teamIds: [],
    };

    const streams = selectStreams([membership], { orgId: ORG_ID, siteId: 'site-11' }, []);

    expect(streams.map(stream => stream.siteId)).toEqual([null, 'site-11', ...siteIds.slice(0, 9)]);
  });
});
