// Preloaded into the server, its children and their workers: reports and stops any way out.
const { writeSync } = require('node:fs');
const { Socket } = require('node:net');

function refuse() {
  const error = new Error('NETWORK ATTEMPT');
  writeSync(2, `${error.stack}\n`);
  throw error;
}

const { connect } = Socket.prototype;
Socket.prototype.connect = function (...args) {
  const isLocalPipe = args.flat()[0].path;
  return isLocalPipe ? connect.apply(this, args) : refuse();
};
require('node:dgram').Socket.prototype.send = refuse;

writeSync(2, `watching ${process.argv[1]}\n`);
