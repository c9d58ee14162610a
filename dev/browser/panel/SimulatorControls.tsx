import {useState} from 'react';
import {devServer} from '../devServer';

export function SimulatorControls() {
  const [outcome, setOutcome] = useState('');

  const order = (path: string, body: object, done: string) =>
    devServer.post(`/simulator/${path}`, body).then(
      () => setOutcome(done),
      () => setOutcome('The simulator did not answer.'),
    );

  const fillSlots = () => {
    const facilityId = /^\/places\/(\w+)/.exec(window.location.pathname)?.[1];
    return facilityId
      ? order(
          'fill-slots',
          {facilityId},
          'Its first day with a free place is now full.',
        )
      : setOutcome("Open a clinic's page or its booking first.");
  };

  return (
    <section>
      <h2>Clinic staff</h2>
      <button
        onClick={() =>
          order('reject-next', {}, 'The next booking will be rejected.')
        }>
        Reject the next booking
      </button>
      <button onClick={fillSlots}>Fill this clinic's next slots</button>
      <p role="status">{outcome}</p>
    </section>
  );
}
