import { SimulatedServer } from '../../simulation/base/server';

// Preloaded into a simulation, this files every outcome under a wrong requestId, so that no repeat is recognised.

const { install } = SimulatedServer.prototype;
SimulatedServer.prototype.install = async function () {
  await install.call(this);
  await this.db.pool.query(`
    create function misfile() returns trigger language plpgsql as
      'begin update requests set request_id = gen_random_uuid() where request_id = new.request_id; return null; end';
    create trigger misfiled after insert on requests for each row execute function misfile()`);
};
