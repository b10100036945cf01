// The child's half of forkStandIn.js.
import { startStandIn } from './standIn.js';

const standIn = await startStandIn();
process.on('message', async ({ name, input }) => process.send((await standIn[name](...input)) ?? {}));
process.on('disconnect', standIn.close);
process.send({ url: standIn.url });
