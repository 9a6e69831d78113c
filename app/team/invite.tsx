export { InviteScreen as default } from '@/components/team/invite-screen';
