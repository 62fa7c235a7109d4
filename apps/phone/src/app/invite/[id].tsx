export { InviteScreen as default } from '../../invite/invite-screen';
