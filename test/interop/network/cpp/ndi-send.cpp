// Sends four coloured quadrants through NdiOutput until standard input has a line.
// Arguments: "bgra" or "rgba", then 12 numbers: the RGB values of the quadrants.
#include "NdiOutput.hpp"

#include <poll.h>

#include <iostream>
#include <stdexcept>
#include <vector>

int main(int, char** argv) {
  constexpr int FRAME_INTERVAL_MS = 33;
  const bool isBgra = std::string(argv[1]) == "bgra";
  // Rows are padded, as they can be on a GPU.
  const beamdeck::PixelLayout layout{.width = 1280, .height = 720, .bytesPerRow = 1280 * 4 + 64, .isBgra = isBgra, .fps = 30};
  std::vector<uint8_t> pixels(layout.bytesPerRow * layout.height);
  for (int y = 0; y < layout.height; y++) {
    for (int x = 0; x < layout.width; x++) {
      const int quadrantIndex = (y * 2 / layout.height) * 2 + x * 2 / layout.width;
      for (int component = 0; component < 3; component++) {
        const int value = std::atoi(argv[2 + quadrantIndex * 3 + component]);
        pixels[y * layout.bytesPerRow + x * 4 + (isBgra ? 2 - component : component)] = static_cast<uint8_t>(value);
      }
    }
  }

  beamdeck::NdiOutput output("Beamdeck");
  try {
    output.sendFrame(pixels.data(), pixels.size() - 1, layout);
  } catch (const std::invalid_argument&) {
    std::cout << "short buffer refused" << std::endl;
  }

  int receiverCount = -1;
  for (pollfd input{0, POLLIN, 0}; ::poll(&input, 1, FRAME_INTERVAL_MS) == 0;) {
    output.sendFrame(pixels.data(), pixels.size(), layout);
    if (const int count = output.getReceiverCount(); count != receiverCount) {
      receiverCount = count;
      std::cout << "receiverCount " << count << std::endl;
    }
  }
}
