import {createFakePaymentGateway} from '../../../dev/functions/fakePaymentGateway';
import {createMemoryState} from '../../../dev/functions/fakeState';
import {describeGatewayContract} from './gatewayContract';

describeGatewayContract(() => {
    const gateway = createFakePaymentGateway(createMemoryState(), {now: () => 0});
    return {gateway, completeSheet: gateway.completeSheet};
});
