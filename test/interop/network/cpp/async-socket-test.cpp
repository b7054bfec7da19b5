// Runs the test case that argv[1] names, on loopback. Prints "passed" or exits with 1.
#include "AsyncSocket.hpp"
#include "PosixSockets.hpp"

#include <cstdlib>
#include <filesystem>
#include <iostream>
#include <map>
#include <random>
#include <condition_variable>
#include <mutex>
#include <system_error>

#define EXPECT(condition)                                                                                                        \
  if (!(condition)) {                                                                                                            \
    std::cerr << "line " << __LINE__ << ": expected " #condition << std::endl;                                                   \
    std::_Exit(1);                                                                                                               \
  }

namespace {

using beamdeck::AsyncSocket;
using Bytes = std::vector<uint8_t>;

constexpr auto LOOPBACK = "127.0.0.1";
constexpr size_t MEBIBYTE = 1024 * 1024;

/** Uses a socket as the JavaScript service does: one call for each notification. */
class TestSocket {
  std::mutex _mutex;
  std::condition_variable _condition;
  int _notificationCount = 0;

public:
  std::unique_ptr<AsyncSocket> socket = std::make_unique<AsyncSocket>();

  void start() {
    socket->start([this] {
      const std::lock_guard lock(_mutex);
      _notificationCount += 1;
      _condition.notify_one();
    });
  }

  void waitForNotification() {
    std::unique_lock lock(_mutex);
    _condition.wait(lock, [this] { return _notificationCount > 0; });
    _notificationCount -= 1;
  }

  int getNotificationCount() {
    const std::lock_guard lock(_mutex);
    return _notificationCount;
  }

  /** Returns fewer than `byteCount` bytes if the connection ends. */
  Bytes readBytes(size_t byteCount) {
    Bytes received;
    while (received.size() < byteCount) {
      waitForNotification();
      const auto chunk = socket->read();
      if (!chunk) {
        break;
      }
      received.insert(received.end(), chunk->begin(), chunk->end());
    }
    return received;
  }

  void writeBytes(const Bytes& bytes) { socket->write(bytes.data(), bytes.size()); }
};

struct ConnectedPair {
  TestSocket listener, client, server;
  uint16_t port;

  explicit ConnectedPair(const Bytes& earlyBytes = {}) {
    port = listener.socket->listen(LOOPBACK, 0);
    listener.start();
    client.socket->connect(LOOPBACK, port);
    client.writeBytes(earlyBytes);
    client.start();
    listener.waitForNotification();
    server.socket = listener.socket->accept();
    EXPECT(server.socket != nullptr);
    server.start();
  }
};

Bytes createRandomBytes(size_t byteCount) {
  std::minstd_rand generator(1);
  Bytes bytes(byteCount);
  for (uint8_t& byte : bytes) {
    byte = static_cast<uint8_t>(generator());
  }
  return bytes;
}

long countOpenDescriptors() {
  return std::distance(std::filesystem::directory_iterator("/proc/self/fd"), {});
}

const std::map<std::string, std::function<void()>> TEST_CASES = {
    {"sends bytes that were written while connecting",
     [] {
       ConnectedPair pair({1, 2, 3});
       EXPECT(pair.server.readBytes(3) == Bytes({1, 2, 3}));
     }},
    {"reports the host of an accepted connection",
     [] {
       ConnectedPair pair;
       EXPECT(pair.server.socket->getRemoteHost() == LOOPBACK);
     }},
    {"keeps the order of large and small writes",
     [] {
       ConnectedPair pair;
       const Bytes bytes = createRandomBytes(4 * MEBIBYTE);
       for (size_t offset = 0, size = 1; offset < bytes.size(); offset += size, size = size * 7 % 300'007) {
         size = std::min(size, bytes.size() - offset);
         pair.server.socket->write(bytes.data() + offset, size);
       }
       EXPECT(pair.client.readBytes(bytes.size()) == bytes);
       EXPECT(pair.server.socket->getQueuedByteCount() == 0);
     }},
    {"queues without blocking while the peer does not read",
     [] {
       ConnectedPair pair;
       pair.server.writeBytes(Bytes(AsyncSocket::MAX_QUEUED_BYTES));
       pair.client.waitForNotification();
       EXPECT(pair.server.socket->getQueuedByteCount() > MEBIBYTE);
       EXPECT(pair.client.getNotificationCount() == 0);
     }},
    {"ends a connection whose queue passes the limit",
     [] {
       ConnectedPair pair;
       pair.server.writeBytes(Bytes(AsyncSocket::MAX_QUEUED_BYTES));
       pair.server.writeBytes(Bytes(AsyncSocket::MAX_QUEUED_BYTES));
       EXPECT(pair.server.readBytes(1).empty());
       EXPECT(pair.server.socket->getQueuedByteCount() == 0);
     }},
    {"delivers a short reply that precedes close",
     [] {
       ConnectedPair pair;
       pair.server.writeBytes({4, 0, 3});
       pair.server.socket->close();
       EXPECT(pair.client.readBytes(100) == Bytes({4, 0, 3}));
     }},
    {"survives writing to a closed peer",
     [] {
       ConnectedPair pair;
       pair.client.socket->close();
       for (int index = 0; index < 100; index++) {
         pair.server.writeBytes(Bytes(10'000));
       }
       EXPECT(pair.server.readBytes(1).empty());
     }},
    {"reports a refused connection",
     [] {
       AsyncSocket listener;
       const uint16_t port = listener.listen(LOOPBACK, 0);
       listener.close();
       TestSocket client;
       client.socket->connect(LOOPBACK, port);
       client.start();
       EXPECT(client.readBytes(1).empty());
     }},
    {"throws for a port in use",
     [] {
       ConnectedPair pair;
       std::error_code code;
       try {
         AsyncSocket().listen(LOOPBACK, pair.port);
       } catch (const std::system_error& error) {
         code = error.code();
       }
       EXPECT(code == std::errc::address_in_use);
     }},
    {"frees its port at close",
     [] {
       ConnectedPair pair;
       pair.listener.socket->close();
       EXPECT(AsyncSocket().listen(LOOPBACK, pair.port) == pair.port);
     }},
    {"leaks no descriptor when closed at any stage",
     [] {
       const long initialCount = countOpenDescriptors();
       for (int index = 0; index < 200; index++) {
         ConnectedPair pair;
         TestSocket abandoned;
         abandoned.socket->connect(LOOPBACK, pair.port);
         abandoned.start();
       }
       // A detached worker ends shortly after its socket. A leak ends in the test's timeout.
       while (countOpenDescriptors() > initialCount) {
         std::this_thread::yield();
       }
     }},
};

} // namespace

int main(int, char** argv) {
  const std::string argument = argv[1];
  if (argument == "--list") {
    for (const auto& [name, run] : TEST_CASES) {
      std::cout << name << "\n";
    }
  } else if (argument == "--addresses") {
    for (const auto& address : beamdeck::posix::listLocalAddresses()) {
      std::cout << address.interfaceName << " " << address.host << "\n";
    }
  } else {
    TEST_CASES.at(argument)();
    std::cout << "passed";
  }
}
