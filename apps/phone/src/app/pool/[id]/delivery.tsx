export { DeliveryScreen as default } from '../../../delivery/delivery-screen';
