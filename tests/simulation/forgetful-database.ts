import { SimulatedServer } from '../../simulation/base/server';

// Preloaded into a simulation, this files every outcome under a wrong requestId, so that no repeat is recognised.

const { install } = SimulatedServer.prototype;
SimulatedServer.prototype.install = async function () {
  await install.call(this);
  await this.db.pool.query(`
    create function misfile() returns trigger language plpgsql as
      'begin new.request_id = gen_random_uuid(); return new; end';
    create trigger misfiled before insert on requests for each row execute function misfile()`);
};
