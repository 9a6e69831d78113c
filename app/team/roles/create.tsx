export { CreateRoleScreen as default } from '@/components/team/role-screens';
