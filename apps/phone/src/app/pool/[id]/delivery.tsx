export { DeliveryScreen as default } from '../../../screens/delivery/delivery-screen';
