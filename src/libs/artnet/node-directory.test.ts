import { createNodeDirectory, NODE_TIMEOUT_MS } from './node-directory';

const ADDRESS = '192.0.2.50';

it('merges the replies of a node with more than four outputs', () => {
  const directory = createNodeDirectory();

  directory.addReply(ADDRESS, { name: 'Rack', universes: [10, 11] }, 0);
  directory.addReply(ADDRESS, { name: 'Rack', universes: [2, 3] }, 0);

  expect(directory.listNodes(0)).toEqual([
    { address: ADDRESS, name: 'Rack', universes: [2, 3, 10, 11] },
  ]);
});

it('forgets a node that has stopped answering', () => {
  const directory = createNodeDirectory();

  directory.addReply(ADDRESS, { name: 'Rack', universes: [0] }, 0);

  expect(directory.listNodes(NODE_TIMEOUT_MS)).toEqual([]);
});
