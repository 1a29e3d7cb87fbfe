// Prometheus metrics of one server.
import { Gauge, Histogram, Registry } from 'prom-client';
import { perApp } from '../config/context';

interface Metrics {
  registry: Registry;
  observeRequest(method: string, route: string, status: number, durationMs: number): void;
}

export const metricsOf = perApp((app): Metrics => {
  const registry = new Registry();
  const addGauge = (name: string, help: string, read: () => number): Gauge =>
    new Gauge({
      name,
      help,
      registers: [registry],
      collect(): void {
        this.set(read());
      },
    });
  addGauge('carpool_sockets', 'Open Socket.IO connections', () => app.realtime.io.sockets.sockets.size);
  addGauge('carpool_database_waiting', 'Queries that wait for a connection', () => app.pool.waitingCount);
  addGauge('process_resident_memory_bytes', 'Resident memory', () => process.memoryUsage.rss());
  const requests = new Histogram({
    name: 'carpool_request_duration_seconds',
    help: 'Time to answer an API request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5],
    registers: [registry],
  });
  return {
    registry,
    observeRequest: (method, route, status, durationMs) =>
      requests.observe({ method, route, status }, durationMs / 1000),
  };
});
