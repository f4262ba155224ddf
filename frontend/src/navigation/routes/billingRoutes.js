import SubscriptionScreen from '../../screens/teacher/SubscriptionScreen';

export default [{ name: 'Subscription', component: SubscriptionScreen, roles: ['teacher'] }];
