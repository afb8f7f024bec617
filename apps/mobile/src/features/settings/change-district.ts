import { districtLabel, isLiveItem, limits } from '@hand-me-down/contract';
import { api, queryKeys, refetchSoon, setProfile } from '@/core';
import { confirm, toast } from '@/ui';

async function offerToMoveListings(district: string): Promise<boolean> {
  // Live listings come first, so this one page holds them all.
  const { items } = await api.listMyItems({ query: { limit: limits.liveItems } });
  const count = items.filter(
    (item) => isLiveItem(item.status) && item.district_code !== district,
  ).length;
  if (count === 0) return false;
  const [listings, them] = count === 1 ? ['listing', 'it'] : [`${count} listings`, 'them'];
  return confirm({
    title: `Move your ${listings} to ${district} too?`,
    message: `Anyone who can see ${them} will see your new district.`,
    confirmLabel: `Move ${them}`,
    cancelLabel: `Leave ${them}`,
  });
}

export async function changeDistrict(district_code: string): Promise<void> {
  const move_listings = await offerToMoveListings(district_code);
  await setProfile(await api.updateMe({ body: { district_code, move_listings } }));
  // Every distance on show was measured from the old district.
  void refetchSoon(queryKeys.items, queryKeys.chats);
  toast(`Your district is now ${districtLabel(district_code)}`);
}
