import { buildStandIn } from './app';

const app = await buildStandIn(process.env.ALLOWED_ORIGINS?.split(',') ?? []);
const url = await app.listen({
  host: '127.0.0.1',
  port: Number(process.env.PORT),
});
console.log(`Canned backend listening on ${url}`);
