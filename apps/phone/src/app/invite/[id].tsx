export { InviteScreen as default } from '../../screens/invite/invite-screen';
