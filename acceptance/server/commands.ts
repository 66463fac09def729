import { ProvisioningService } from '../../server/src/stations/provisioning.service';
import { runEvaluator } from '../../server/test/alerts/requests';
import type { TestServer } from '../../server/test/support/test-server';

/** What an acceptance test can do on the server's side, outside the API. */
export const commands = {
  createSession: async (server: TestServer) => {
    const { token, user } = await server.signIn();
    return { token, user };
  },
  setForecastHours: (server: TestServer, overrides) => {
    server.weatherSource.hourOverrides = overrides;
  },
  /** Returns every push that has been sent. */
  runEvaluator: async (server: TestServer) => {
    await runEvaluator(server);
    return server.pushSender.pushes;
  },
  getSignInLink: (server: TestServer, email: string) => server.mailer.getLatestLink(email),
  provisionStations: (server: TestServer, count: number) =>
    server.app.get(ProvisioningService).provisionStations(count),
};
