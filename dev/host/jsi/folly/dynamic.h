#pragma once

// React Native's bridging headers name folly::dynamic, but no module here converts one.
namespace folly {
struct dynamic {};
}  // namespace folly
