export { MembersScreen as MembersRoute } from '@/components/pages/members/MembersScreen';
