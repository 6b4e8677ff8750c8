import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { expireSession, getToken } from '../../store/session';
import { advanceTime, mockApi, navigationRef, renderApp, TEST_USER } from '../../testing/renderApp';
import { listRequestBodies } from '../../testing/requests';

const CODE_LABEL = 'Codice di 6 cifre';
const INVALID_EMAIL_MESSAGE = 'Controlla l’indirizzo email: non sembra valido.';
const RECEIPT = { resendDelaySeconds: 30, expiresInSeconds: 600 };
const SESSION = { token: 'new-token', user: TEST_USER };

function openSignIn(nextRoute?: 'CheckoutTravellers') {
  return renderApp({
    routes: [{ name: 'PersonalArea' }, { name: 'SignIn', params: { nextRoute } }],
  });
}

async function submitEmail(email = TEST_USER.email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Invia il codice' }));
  await advanceTime(10);
}

async function openCodeStep() {
  const user = await openSignIn();
  await submitEmail();
  return user;
}

async function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText(CODE_LABEL), text);
  await advanceTime(10);
}

beforeEach(() => {
  mockApi.onPost('/auth/request').reply(200, RECEIPT);
  mockApi.onPost('/auth/verify').reply(200, SESSION);
});

describe('the email step', () => {
  test('explains why booking needs an account', async () => {
    await openSignIn('CheckoutTravellers');

    expect(screen.getByText(/per mandarti conferma e documenti/)).toBeOnTheScreen();
  });

  test('asks for an address when the field is empty', async () => {
    await openSignIn();

    await submitEmail('');

    expect(screen.getByHintText('Inserisci il tuo indirizzo email.')).toBeOnTheScreen();
  });

  test('reports a malformed address without a request', async () => {
    await openSignIn();

    await submitEmail('giulia@example');

    expect(screen.getByHintText(INVALID_EMAIL_MESSAGE)).toHaveDisplayValue('giulia@example');
    expect(listRequestBodies('/auth/request')).toEqual([]);
  });

  test('shows the server’s refusal of an address beside the field', async () => {
    mockApi.onPost('/auth/request').reply(422, { code: 'invalid_email' });
    await openSignIn();

    await submitEmail('giulia..rossi@example.com');

    expect(screen.getByHintText(INVALID_EMAIL_MESSAGE)).toBeOnTheScreen();
  });

  test.each([
    ['the space after a keyboard suggestion', 'giulia@example.com '],
    ['capital letters', 'Giulia@Example.com'],
    ['the invisible characters of a pasted address', '\u202Agiulia\u200B@example.com\u202C'],
  ])('ignores %s', async (_description, text) => {
    await openSignIn();

    await submitEmail(text);

    expect(listRequestBodies('/auth/request')).toEqual([{ email: 'giulia@example.com' }]);
  });

  test('offers a retry when the server is unreachable', async () => {
    mockApi.onPost('/auth/request').networkError();
    const user = await openCodeStep();
    expect(screen.getByText(/Non riusciamo a raggiungere Salpa/)).toBeOnTheScreen();
    mockApi.onPost('/auth/request').reply(200, RECEIPT);

    await user.press(screen.getByRole('button', { name: 'Riprova' }));

    expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
  });

  test('is prefilled with the address of an expired session', async () => {
    await renderApp({
      routes: [{ name: 'SignIn' }],
      isSignedIn: true,
      prepareState: expireSession,
    });

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER.email);
  });
});

describe('the code step', () => {
  test.each(['123 456', '123-456', 'Inseriscilo entro 10 minuti. 123456'])(
    'submits the code in the pasted text "%s"',
    async (text) => {
      await openCodeStep();

      await enterCode(text);

      expect(listRequestBodies('/auth/verify')).toEqual([
        { email: TEST_USER.email, code: '123456' },
      ]);
    },
  );

  test('replaces typed digits with a pasted code', async () => {
    await openCodeStep();
    await enterCode('12');

    await enterCode('12123 456');

    expect(listRequestBodies('/auth/verify')).toMatchObject([{ code: '123456' }]);
  });

  test('returns to the previous screen, signed in', async () => {
    await openCodeStep();

    await enterCode('123456');

    expect(await screen.findByText('Ciao, Giulia')).toBeOnTheScreen();
  });

  test('is replaced by nextRoute', async () => {
    await openSignIn('CheckoutTravellers');
    const stacks: string[][] = [];
    const unsubscribe = navigationRef.addListener('state', () =>
      stacks.push(navigationRef.getRootState().routes.map(({ name }) => name)),
    );
    await submitEmail();

    await enterCode('123456');

    unsubscribe();
    expect(stacks).toContainEqual(['PersonalArea', 'CheckoutTravellers']);
  });

  test('clears a wrong code and says so beside the field', async () => {
    mockApi.onPost('/auth/verify').reply(401, { code: 'invalid_code' });
    await openCodeStep();

    await enterCode('000000');

    expect(screen.getByHintText(/Codice non valido/)).toHaveDisplayValue('');
  });

  test('keeps the code for a retry when the server is unreachable', async () => {
    mockApi.onPost('/auth/verify').networkError();
    const user = await openCodeStep();
    await enterCode('123456');
    mockApi.onPost('/auth/verify').reply(200, SESSION);

    await user.press(screen.getByRole('button', { name: 'Riprova' }));

    await waitFor(() => expect(getToken()).toBe(SESSION.token));
  });

  test('counts down to the next resend', async () => {
    await openCodeStep();

    await advanceTime(10_500);

    expect(screen.getByRole('button', { name: 'Nuovo codice tra 20 s' })).toBeDisabled();
  });

  test('resends after a delay spent in the background', async () => {
    const user = await openCodeStep();
    act(() => jest.setSystemTime(Date.now() + 30_000));
    await advanceTime(500);

    await user.press(screen.getByRole('button', { name: 'Invia un nuovo codice' }));

    expect(await screen.findByText(/Nuovo codice inviato/)).toBeOnTheScreen();
    expect(listRequestBodies('/auth/request')).toHaveLength(2);
  });

  test('goes back to the email step, with the address kept', async () => {
    const user = await openCodeStep();

    await user.press(screen.getByRole('button', { name: 'Indietro' }));

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER.email);
  });

  test('lets the address be changed', async () => {
    const user = await openCodeStep();

    await user.press(screen.getByRole('button', { name: 'Cambia indirizzo' }));
    await submitEmail('marco@example.com');

    expect(screen.getByText('marco\u200B@example.com')).toBeOnTheScreen();
  });

  test('reopens without a request for an unchanged address within the resend delay', async () => {
    const user = await openCodeStep();

    await user.press(screen.getByRole('button', { name: 'Cambia indirizzo' }));
    await submitEmail();

    expect(screen.getByLabelText(CODE_LABEL)).toBeOnTheScreen();
    expect(listRequestBodies('/auth/request')).toHaveLength(1);
  });
});
