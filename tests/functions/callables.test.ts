import { callableInputs } from '@/domain/callables';
import { aNewUser, callFunction } from '@/tests/support';

const names = Object.keys(callableInputs);

test.each(names)('%s refuses someone who is signed out', async (name) => {
  await expect(callFunction(name, {})).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
});

test.each(names)('%s refuses input of the wrong shape', async (name) => {
  const person = await aNewUser();

  await expect(person.call(name, 'hello')).rejects.toMatchObject({ refusal: 'invalid' });
});
