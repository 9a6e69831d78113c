export { RoleScreen as default } from '@/components/team/role-screens';
