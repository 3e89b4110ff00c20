import { createClient, type RedisClientType } from '@redis/client';

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

export async function connectToRedis(): Promise<RedisClientType> {
  const client: RedisClientType = createClient({
    url: REDIS_URL,
    socket: { reconnectStrategy: false },
  });
  return client.connect();
}

export async function deleteRedisKeys(keyPrefix: string): Promise<void> {
  const client = await connectToRedis();
  for await (const keys of client.scanIterator({ MATCH: `${keyPrefix}:*`, COUNT: 1000 })) {
    await Promise.all(keys.map((key) => client.del(key)));
  }
  await client.close();
}
