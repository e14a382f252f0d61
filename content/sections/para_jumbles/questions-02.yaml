- id: q_para_jumbles_0021
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      A manufacturer will not depend on a part from overseas if it may arrive a month late, broken
      or not at all.
    - >-
      When cargo was loaded by hand, ==all three were everyday events==, and suppliers clustered
      within a lorry ride of their customers.
    - >-
      The sealed steel container was sold to shipowners merely as a way of ==cutting that labour==
      from their bills.
    - >-
      ==Its larger effect== was to make a delivery from another continent as predictable as one from
      across town.
    - >-
      Factories that had been ==neighbours for generations== discovered that nothing was holding
      them together.
  links:
    - >-
      “All three” are the risks of a part arriving late, broken or not at all.
    - >-
      “That labour” is the loading of cargo by hand.
    - >-
      The container’s “larger effect” is contrasted with the mere saving for which it was sold.
    - >-
      Neighbouring factories have no reason to stay together once distant deliveries are
      predictable.
  explanation: >-
    The container sounds like the topic, but “that labour” needs hand loading before it, and “all
    three” needs the list of risks before that. The sentence on neighbouring factories seems to pair
    with the clustering of suppliers. In fact it ==describes the cluster coming apart==, which
    requires reliable shipping first.

- id: q_para_jumbles_0022
  difficulty: easy
  skill: question_and_answer
  sentences:
    - >-
      Why did early blood transfusions save one patient and kill the next, even when the same doctor
      performed both?
    - >-
      ==The answer began to emerge== around 1900, when Karl Landsteiner mixed samples taken from the
      people in his laboratory.
    - >-
      ==Some of the mixtures== stayed smooth, while in others the red cells gathered into clumps.
    - >-
      From ==the pattern of these reactions== he concluded that human blood comes in several types,
      not all of which can safely meet.
  links:
    - >-
      “The answer” responds to the question of why transfusions had such different results.
    - >-
      “The mixtures” are the samples that Landsteiner has just combined.
    - >-
      “These reactions” are the smooth and clumped results from which he draws his conclusion.
  explanation: >-
    The question opens, and the rest is an experiment told in order: method, result, conclusion.
    “The answer began to emerge” introduces Landsteiner and his samples. He can study ==the pattern
    of these reactions== only after we have been told that some mixtures clumped and others did not.

- id: q_para_jumbles_0023
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      Histories of art usually explain the Impressionists’ move out of doors as a revolution in
      taste.
    - >-
      ==A chemist might tell it differently==, beginning with the pig’s bladder in which oil paint
      used to be stored.
    - >-
      ==Once pricked==, this could not be properly resealed, so a day in the fields meant leaks and
      wasted colour.
    - >-
      The metal tube, patented in 1841, ==could be closed again== and dropped into a pocket.
    - >-
      ==The wish to paint in sunlight== was centuries old; what was new was that it had become
      convenient.
  links:
    - >-
      The chemist’s account is offered as a rival to the usual story about taste.
    - >-
      The thing that is pricked and cannot be resealed is the pig’s bladder.
    - >-
      The tube that closes again removes the fault of the bladder that could not be resealed.
    - >-
      The new convenience is the tube’s doing, so this verdict needs the tube to have been
      described.
  explanation: >-
    The usual explanation is set up so that another can replace it. The chemist’s version runs from
    the bladder to its fault and then to the tube. The remark about sunlight sounds like a direct
    reply to the historians, but ==“it had become convenient” depends on the tube==, so it closes.

- id: q_para_jumbles_0024
  difficulty: easy
  skill: cause_and_effect
  sentences:
    - >-
      A beaver is clumsy on land and safe only in water that is deep enough to dive in.
    - >-
      Where a stream is ==too shallow for that==, the animal blocks it with branches, stones and
      mud.
    - >-
      ==The resulting pond== hides the entrance to its home, which is all that the builder intended.
    - >-
      But ==it also shelters== frogs, fish and ducks, so that one creature’s caution ends up housing
      a whole valley.
  links:
    - >-
      “Too shallow for that” means too shallow for the beaver to dive in.
    - >-
      The pond is the result of blocking the stream.
    - >-
      “But it also” adds the pond’s unintended benefits to the one that the beaver intended.
  explanation: >-
    The beaver’s need for deep water explains why it builds, and the building explains the pond. The
    pond then has two effects, and ==the intended one comes before the accidental one==, because
    “But it also” has to add to something already stated.

- id: q_para_jumbles_0025
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      No two people, as far as anyone knows, have ever had the same fingerprints.
    - >-
      Juries tend to hear this as a guarantee that ==an identification cannot be wrong==.
    - >-
      The examiner, however, is ==seldom comparing two fingers==; she is comparing one with a smear
      left on a door handle.
    - >-
      Patterns that differ plainly when complete ==may be indistinguishable== once four-fifths of
      the detail has gone.
    - >-
      What a court needs to know is how often she ==errs in those conditions==, a matter on which
      the variety of nature says nothing.
  links:
    - >-
      What juries hear as a guarantee is the statement that no two people share fingerprints.
    - >-
      “However” challenges the jury’s confidence by pointing to what the examiner really compares.
    - >-
      The loss of most of the detail explains why working from a smear can go wrong.
    - >-
      “Those conditions” are the loss of detail that makes different patterns look alike.
  explanation: >-
    A fact is followed by the inference that people draw from it, and then by the objection. The
    sentence about patterns has no connector, so place it by its job: it ==explains why a smear is a
    problem==. It also supplies “those conditions” for the conclusion about the examiner’s error
    rate.

- id: q_para_jumbles_0026
  difficulty: medium
  skill: time_sequence
  sentences:
    - >-
      For most of history, noon in any town was simply the moment when the sun stood highest over
      it.
    - >-
      ==Clocks a day’s ride apart== therefore disagreed by a few minutes, but nobody travelled fast
      enough to care.
    - >-
      Railways turned ==this harmless discrepancy== into missed connections, and the companies
      responded by imposing one time along the whole line.
    - >-
      Some towns ==resented the intrusion== so much that their public clocks were given two minute
      hands, one for the trains and one for the truth.
  links:
    - >-
      Clocks disagree because each town takes its noon from the sun overhead.
    - >-
      “This harmless discrepancy” is the difference of a few minutes that nobody had cared about.
    - >-
      “The intrusion” is the single time imposed by the railway companies.
  explanation: >-
    Local noon is the cause, and clocks that disagree are its effect. The railways make that
    disagreement matter. Both the second and the last stages mention clocks, but the two minute
    hands are ==a protest against railway time==, so they must come after it has been imposed.

- id: q_para_jumbles_0027
  difficulty: medium
  skill: claim_and_example
  sentences:
    - >-
      In most contests, whoever scores more often than the opponent can count on winning.
    - >-
      Tennis ==offers no such assurance==, because its points are bundled into games and the margin
      within each game is thrown away.
    - >-
      A player may ==take her own games without dropping a point== and lose her opponent’s only
      after a long struggle.
    - >-
      Let her ==falter just once in each set==, and she can leave the court beaten by someone whom
      she has comfortably outscored.
  links:
    - >-
      The assurance that tennis withholds is that the higher scorer will win.
    - >-
      The player who wins games easily and loses them narrowly illustrates the margins that are
      thrown away.
    - >-
      “Her” is the player already described, and her small lapses complete the example.
  explanation: >-
    A general rule is followed by an exception and then by a case that shows how the exception
    works. The case has two parts: the player ==piles up points that do not count==, and then loses
    a few that do. “Let her falter” can only continue an example that has already begun.

- id: q_para_jumbles_0028
  difficulty: easy
  skill: contrast_and_concession
  sentences:
    - >-
      Many people believe that a metal rod on the roof keeps lightning away from a building.
    - >-
      ==In fact==, the rod is put there in order to be struck.
    - >-
      It ==takes the blow== that would have fallen on the masonry and passes the current to a thick
      cable.
    - >-
      ==This leads down== the outside wall and into the ground, where the charge spreads out
      harmlessly.
  links:
    - >-
      “In fact” corrects the belief that the rod keeps lightning away.
    - >-
      Taking the blow explains why anyone would want the rod to be struck.
    - >-
      The thing that leads down the wall is the thick cable just mentioned.
  explanation: >-
    A mistaken belief opens, and “In fact” corrects it in a few words. The correction is surprising,
    so an explanation follows. From there, ==follow the current==: it goes from the rod to the
    cable, and then along the cable into the ground.

- id: q_para_jumbles_0029
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      An ear of wild wheat shatters as it ripens, flinging its seed on the ground.
    - >-
      Now and then a defective plant ==fails to let go==, and in nature it leaves few descendants.
    - >-
      A person arriving with a sickle, though, ==gathers mostly the failures==, the healthy grain
      having already dropped.
    - >-
      If she ==sows part of what she has carried home==, next year’s field will hold more of them,
      and the following year’s more still.
    - >-
      A wild grass is being ==remade, quite unintentionally==, into a crop that cannot reproduce
      without her.
  links:
    - >-
      The plant that fails to let go is defective by comparison with the normal ear that shatters.
    - >-
      “The failures” are the plants that keep their seed, which lose out in nature but are favoured
      by the harvester.
    - >-
      What she has carried home is the grain gathered with the sickle.
    - >-
      The remaking of the grass is the long-term result of sowing the defective seed year after
      year.
  explanation: >-
    The remaking of a wild grass is the outcome of the whole process, so it closes. Start with the
    normal plant, then the defective one. The key contrast is ==between what nature favours and what
    a harvester collects==; sowing then multiplies the effect.

- id: q_para_jumbles_0030
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      The plain, impartial news report is usually regarded as a triumph of professional conscience.
    - >-
      It owes at least as much to ==the price of a telegram==.
    - >-
      Few papers could ==afford their own dispatches== from distant capitals, so dozens of them
      would share a single correspondent.
    - >-
      A man writing for editors of ==every political colour== could not risk an adjective that half
      of them would have to cut.
    - >-
      He ==confined himself to what nobody could dispute==, and a later generation, finding the
      habit established, called it a principle.
  links:
    - >-
      The price of a telegram is offered as a rival to professional conscience as the source of
      impartial reporting.
    - >-
      The papers’ inability to afford dispatches begins to explain why the price of a telegram
      mattered.
    - >-
      The man writing for editors of every political colour is the correspondent shared by dozens of
      papers.
    - >-
      He keeps to undisputed facts because any opinion would offend half his editors.
  explanation: >-
    The writer states the usual view, offers a surprising alternative and then justifies it link by
    link. ==Cost forces sharing, and sharing forces neutrality==. The final clause, in which a habit
    is renamed a principle, returns to the professional conscience of the opening.

- id: q_para_jumbles_0031
  difficulty: easy
  skill: reference_words
  sentences:
    - >-
      In the 1830s the French government sent its messages along chains of hilltop towers, each
      copying the signals of the last.
    - >-
      ==The network== was closed to private users, but two bankers in Bordeaux badly wanted early
      news of share prices.
    - >-
      ==They bribed an operator== to slip deliberate mistakes into official messages, showing
      whether the market had risen or fallen.
    - >-
      An accomplice with a telescope ==watched for these errors== near the end of the line, and the
      scheme ran undetected for two years.
  links:
    - >-
      “The network” is the chain of hilltop towers.
    - >-
      “They” are the two bankers, who resort to bribery because the network is closed to them.
    - >-
      “These errors” are the deliberate mistakes that the operator was bribed to make.
  explanation: >-
    Each sentence renames something from the one before it. The towers become “the network”, the
    bankers become “They”, and ==the deliberate mistakes become “these errors”==. The sentence that
    describes the towers is the only one that needs no earlier information.

- id: q_para_jumbles_0032
  difficulty: medium
  skill: problem_and_solution
  sentences:
    - >-
      A captain who goes to the aid of a stricken ship has traditionally been rewarded with a share
      of whatever he saves.
    - >-
      If the vessel sinks despite his efforts, ==he gets nothing==, which gives him an excellent
      reason to try hard.
    - >-
      It also gives him a reason to ==stay away from hopeless cases==, such as a tanker breaking up
      on a reef.
    - >-
      Since ==those are the very wrecks== that ruin coastlines, the law now repays his expenses for
      fighting pollution even when the ship is lost.
  links:
    - >-
      Getting nothing for a sunken ship is the other side of being paid a share of what is saved.
    - >-
      “Also gives him a reason” adds a bad incentive to the good one just described.
    - >-
      “Those” wrecks are the hopeless cases that a rescuer would otherwise avoid.
  explanation: >-
    The rule is stated in two halves: a share for success and nothing for failure. It has ==a good
    effect and then a bad one==, in the order fixed by “also”. The change in the law answers the bad
    effect, so it comes last.

- id: q_para_jumbles_0033
  difficulty: easy
  skill: question_and_answer
  sentences:
    - >-
      For two thousand years, nobody in Europe could say where the eels in its rivers came from.
    - >-
      A Danish biologist, Johannes Schmidt, ==attacked the puzzle== by netting their tiny young at
      sea and measuring them.
    - >-
      Reasoning that ==the smallest must be nearest their birthplace==, he kept sailing in whichever
      direction the catch grew smaller.
    - >-
      ==The trail ended== on the far side of the Atlantic, in the weedy waters of the Sargasso Sea.
  links:
    - >-
      “The puzzle” is the question of where eels come from.
    - >-
      Schmidt can steer towards the smallest young only after he has begun netting and measuring
      them.
    - >-
      “The trail” is the course that he followed towards ever smaller eels.
  explanation: >-
    A mystery opens the paragraph and its solution ends it. In between, Schmidt is named before he
    is called “he”, and his measuring comes before the use that he makes of it. ==“The trail” is
    formed by the shrinking catch==, so it follows the sailing.

- id: q_para_jumbles_0034
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      The earliest musical notation in Europe showed only whether a tune rose or fell, without
      saying by how much.
    - >-
      To call it ==a poor set of instructions== is to mistake its purpose.
    - >-
      ==The real aim== was merely to nudge singers who already knew every melody.
    - >-
      Only when the marks were ==pinned to ruled lines== could someone perform a piece that he had
      never heard.
    - >-
      A device for ==remembering old music== had turned into one for distributing new, and the
      composer no longer had to be in the room.
  links:
    - >-
      The notation might be called a poor set of instructions because it did not show how far a tune
      moved.
    - >-
      “The real aim” corrects the mistake about the notation’s purpose.
    - >-
      Performing an unheard piece is the new ability, contrasted with singers who already knew every
      melody.
    - >-
      The change from remembering music to distributing it sums up what the ruled lines achieved.
  explanation: >-
    The writer describes the old notation, says that its purpose is easily mistaken, and then gives
    “the real aim”. Only then does the story move forward. Notice the contrast between ==knowing
    every melody and never having heard the piece==. The sentence with “had turned into” looks back
    over both stages, so it closes.

- id: q_para_jumbles_0035
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      Guides in old European buildings like to point out that some of the window panes are thicker
      at the bottom.
    - >-
      Glass, ==they explain==, is really a liquid, and has been creeping downwards for centuries.
    - >-
      ==If that were so==, Roman bottles, which are a thousand years older, would have slumped into
      puddles.
    - >-
      ==They have kept their shape==, and the truth is duller: early panes were uneven from the day
      they were made.
    - >-
      A sensible glazier, ==handed such a sheet==, would often set it with the heavy edge down.
  links:
    - >-
      “They” are the guides, who go on to explain the thickness that they have pointed out.
    - >-
      “If that were so” tests the claim that glass flows like a liquid.
    - >-
      The things that have kept their shape are the Roman bottles, which should have slumped.
    - >-
      “Such a sheet” is a pane that was uneven from the start.
  explanation: >-
    An observation is given two explanations, one false and one true. The false one is ==tested
    against Roman bottles and fails==, which clears the way for the duller truth. The glazier
    finishes the true explanation by showing why the thick edge is so often at the bottom.

- id: q_para_jumbles_0036
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      For thousands of years, seabird droppings piled up on a few rainless islands off the coast of
      Peru.
    - >-
      In the 1840s, foreign farmers discovered that ==these deposits== were a better fertiliser than
      anything they had at home.
    - >-
      ==The rush that followed== made the government so rich that it borrowed heavily against future
      sales.
    - >-
      Within forty years ==the best of the supply was gone==, and only the debts remained.
  links:
    - >-
      “These deposits” are the droppings that had piled up on the islands.
    - >-
      The rush follows from the farmers’ discovery that the deposits were valuable.
    - >-
      “The debts” that remained come from the government’s heavy borrowing.
  explanation: >-
    The story goes from slow accumulation to discovery, boom and bust. The exhaustion of the supply
    cannot come straight after the discovery, because ==“the debts” need the borrowing== to have
    been mentioned, and the borrowing belongs to the rush.

- id: q_para_jumbles_0037
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      In double-entry bookkeeping every transaction is written down twice, so that two columns must
      always come to the same total.
    - >-
      ==When they do not==, the clerk knows at once that he has slipped somewhere.
    - >-
      It is tempting to ==assume the reverse==, that agreement proves the accounts to be true.
    - >-
      But a sale that never took place, ==if entered neatly on both sides==, will balance as well as
      a real one.
    - >-
      The system is ==a guard against carelessness==, then, and a careful liar has little to fear
      from it.
  links:
    - >-
      “When they do not” refers to the two columns failing to reach the same total.
    - >-
      The idea that agreement proves truth is the reverse of the idea that disagreement proves
      error.
    - >-
      The invented sale that balances refutes the assumption that agreement proves truth.
    - >-
      The verdict about the careful liar is drawn from the example of the neatly entered false sale.
  explanation: >-
    The rule about two columns leads to what a mismatch shows. ==“The reverse” turns that statement
    round==, so it must come directly afterwards. A counter-example then defeats the reversed claim,
    and “then” draws the conclusion that the system catches slips but not lies.

- id: q_para_jumbles_0038
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      A striking number of the ancient bodies recovered from northern Europe’s bogs show signs of
      having been strangled or stabbed.
    - >-
      It would be easy to conclude that ==life in the Iron Age was exceptionally violent==.
    - >-
      ==The ordinary dead== of that period, however, were commonly cremated, and have left us little
      to examine.
    - >-
      To be ==denied the pyre== and sunk in a marsh, where skin happens to last for millennia, a
      person had to have been singled out.
    - >-
      We have thus come to know a people chiefly through ==those whom it treated least typically==.
  links:
    - >-
      The conclusion about a violent age is the one suggested by the strangled and stabbed bodies.
    - >-
      “However” begins the objection to that conclusion by asking what became of everyone else.
    - >-
      Being “denied the pyre” makes sense only once we know that the ordinary dead were cremated.
    - >-
      The closing lesson depends on knowing that the marsh received only exceptional people.
  explanation: >-
    Evidence leads to an easy conclusion, and “however” challenges it. The challenge has two halves:
    ==the ordinary dead vanished, while the exceptional were preserved==. Cremation must be
    mentioned before anyone can be “denied the pyre”. The general remark about knowing a people is
    the lesson of both halves.

- id: q_para_jumbles_0039
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      In 1967 a research student, Jocelyn Bell, noticed a radio signal from space that pulsed as
      regularly as a clock.
    - >-
      It was ==so precise== that her team wondered, half seriously, whether another civilisation
      might be sending it.
    - >-
      ==That idea faded== when she found a similar signal coming from a quite different part of the
      sky.
    - >-
      ==Two sets of aliens== were unlikely to be calling at once, and the sources proved to be
      small, rapidly spinning stars.
  links:
    - >-
      The thing that was so precise is the regularly pulsing signal.
    - >-
      “That idea” is the suggestion that another civilisation was sending the signal.
    - >-
      “Two sets of aliens” makes sense only after a second signal has been found.
  explanation: >-
    A discovery prompts a guess, and new evidence ends the guess. The sentence about aliens shares
    its subject with the guess about another civilisation, but it speaks of two sets, so it ==has to
    wait for the second signal==.

- id: q_para_jumbles_0040
  difficulty: medium
  skill: contrast_and_concession
  sentences:
    - >-
      Almost everything that makes slides more efficient than a blackboard makes them worse for
      teaching a proof.
    - >-
      The lecturer can, ==for instance==, display twenty lines of algebra in the time it takes to
      press a key.
    - >-
      ==With chalk== she would have needed ten minutes, and would have felt that she was wasting
      them.
    - >-
      Yet ==those minutes== are about what a student needs to follow the steps, so the slowness of
      the hand was doing a useful job.
  links:
    - >-
      Displaying twenty lines at once is an instance of the efficiency of slides.
    - >-
      “She” is the lecturer, and her ten minutes with chalk are compared with one press of a key.
    - >-
      “Those minutes” are the ten that the lecturer would have thought wasted.
  explanation: >-
    The opening claim has two parts: slides are faster, and faster is worse. The example shows the
    speed first, by comparing a key press with chalk. ==“Yet” then turns the wasted minutes into
    useful ones==, which proves the second part of the claim.

- id: q_para_jumbles_0041
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      Any remedy that works for reasons nobody understands is in danger of being thrown away.
    - >-
      Fruit juice ==suffered this fate== after the British navy, having beaten scurvy with lemons,
      gave the credit to their acid.
    - >-
      There seemed to be no harm in ==changing to limes==, which are just as sour but hold much less
      vitamin C.
    - >-
      ==The mistake went unnoticed== for years, because steamships were making voyages too short for
      the disease to develop.
    - >-
      When polar explorers ==finally put the juice to a long test== and fell ill, many doctors
      decided that citrus had never been the answer.
  links:
    - >-
      “This fate” is being thrown away, and the navy’s faith in acid shows a remedy whose working
      was not understood.
    - >-
      The change to limes seemed harmless because the navy believed that acid was the cure.
    - >-
      “The mistake” is the switch to a fruit with much less vitamin C.
    - >-
      The long polar test is contrasted with the short voyages that had hidden the mistake.
  explanation: >-
    The general claim could be mistaken for a closing moral, but “this fate” needs it at the start.
    The wrong theory permits the switch to limes. ==Short voyages hide the error and a long one
    exposes it==, and the doctors then abandon the cure.

- id: q_para_jumbles_0042
  difficulty: easy
  skill: problem_and_solution
  sentences:
    - >-
      India’s railways were built with several different distances between the rails, according to
      what each region could afford.
    - >-
      Wherever ==two of these gauges met==, the wagons of one line were unable to run on the other.
    - >-
      Every sack and crate ==had to be carried across the platform== by hand, with much delay and
      some theft.
    - >-
      It was largely to end ==this laborious transfer== that the country began converting most of
      its track to a single width.
  links:
    - >-
      “These gauges” are the different distances between the rails.
    - >-
      Goods have to be carried across because the wagons cannot continue on the other line.
    - >-
      “This laborious transfer” is the carrying of every sack and crate by hand.
  explanation: >-
    One cause leads to the next: different gauges, wagons that must stop, goods moved by hand. The
    remedy comes last, and ==“this laborious transfer” ties it to the sacks and crates== rather than
    to the opening sentence about track widths.

- id: q_para_jumbles_0043
  difficulty: medium
  skill: reference_words
  sentences:
    - >-
      A photo-finish picture looks like a snapshot of several runners at a single moment.
    - >-
      It is really ==the opposite==: a record of a single place, the finishing line, at many
      moments.
    - >-
      The camera photographs ==that narrow strip== thousands of times a second and lays the slices
      side by side.
    - >-
      A gap between two athletes in ==the assembled image== therefore represents time, and the judge
      measures it in hundredths of a second.
  links:
    - >-
      “The opposite” reverses the impression that the picture shows a single moment.
    - >-
      “That narrow strip” is the finishing line.
    - >-
      “The assembled image” is the one made by laying the slices side by side.
  explanation: >-
    Appearance comes first and reality second. The mechanism follows, since “that narrow strip”
    needs the finishing line. The conclusion about gaps might seem to follow straight from “many
    moments”, but it speaks of ==an image that has been assembled==, so the slices must already have
    been laid together.

- id: q_para_jumbles_0044
  difficulty: hard
  skill: argument_structure
  sentences:
    - >-
      Writers of the typewriter age were proud of being able to finish a sentence in their heads
      before touching a key.
    - >-
      It passed for ==a mark of character==, though with every second thought costing a freshly
      typed page, mere laziness would have advised the same.
    - >-
      There was no telling ==the two motives== apart as long as corrections remained expensive.
    - >-
      The word processor ==ran the experiment==, and even the sternest were soon setting down any
      old words and repairing them later.
    - >-
      Anything that deserved to be called ==a virtue== would presumably have put up more of a fight.
  links:
    - >-
      What passed for a mark of character is the habit of finishing a sentence before typing it.
    - >-
      The two motives are character and laziness, which both recommend planning ahead.
    - >-
      Making corrections free is the experiment that can tell the two motives apart.
    - >-
      The habit put up no fight, since even the sternest soon dropped it, so it was no virtue.
  explanation: >-
    The paragraph runs like a scientific test: a habit, two rival explanations, the obstacle to
    choosing between them, an experiment and a verdict. ==Character and laziness are “the two
    motives”==, and the word processor separates them by making corrections free. “More of a fight”
    makes sense only after the writers have given in.

- id: q_para_jumbles_0045
  difficulty: easy
  skill: time_sequence
  sentences:
    - >-
      Rukhsana, a weaver in Chanderi, used to sell all her saris to a trader who never told her what
      he got for them.
    - >-
      ==She found out by accident==, when her niece spotted one of them on a website at four times
      the price.
    - >-
      The next morning ==the two of them== photographed everything on her shelves and opened an
      online shop of their own.
    - >-
      It has ==brought in only a few orders==, but the trader, who has seen it, now pays her a good
      deal more.
  links:
    - >-
      What she found out is the price that the trader had never told her.
    - >-
      “The two of them” are Rukhsana and her niece, acting on what they have just discovered.
    - >-
      The thing that has brought in a few orders is the new online shop.
  explanation: >-
    The opener names the weaver and the secret kept from her. “She found out” reveals that secret
    and brings in the niece, who is needed for ==“the two of them”==. The shop must be opened before
    we can hear how it has done, and how the trader responded.

- id: q_para_jumbles_0046
  difficulty: hard
  skill: cause_and_effect
  sentences:
    - >-
      A household that cannot keep food cold has to buy it in small amounts, nearly every day.
    - >-
      Nobody will ==travel far for so little==, and so every few streets can support a grocer.
    - >-
      Give the same family a refrigerator, and ==one journey will do for the week==.
    - >-
      It becomes ==worth driving across town== to save a few rupees on each of fifty items.
    - >-
      The corner shop blames the supermarket at ==the end of that drive==, but it was really undone
      in its customers’ kitchens.
  links:
    - >-
      “So little” refers to the small daily purchases of a household that cannot keep food cold.
    - >-
      The weekly journey made possible by a refrigerator breaks the pattern that supported a grocer
      every few streets.
    - >-
      Driving across town is worthwhile only when a whole week’s shopping is bought in one journey.
    - >-
      “That drive” is the trip across town, which takes the corner shop’s customers to a cheaper
      store.
  explanation: >-
    Two situations are traced to their results. Without a refrigerator, purchases are small and
    shops are near; with one, purchases are large and distance matters less. ==Each situation must
    be followed by its own result==, so the grocer comes before the refrigerator. The corner shop’s
    fate is the conclusion.

- id: q_para_jumbles_0047
  difficulty: medium
  skill: question_and_answer
  sentences:
    - >-
      Anyone drawing a comet will make its tail stream out behind, like the smoke from a moving
      train.
    - >-
      ==Why, then==, do real comets spend half their journey travelling tail first?
    - >-
      ==The smoke trails== because air holds it back, and in space there is no air to do so.
    - >-
      The push on a comet’s gas and dust ==comes instead from the Sun==, so the tail points away
      from it, whether the comet is approaching or leaving.
  links:
    - >-
      “Why, then” sets the behaviour of real comets against the way that everyone draws them.
    - >-
      The answer to the question begins by showing why the comparison with smoke is misleading.
    - >-
      Once air has been ruled out, the writer names the force that does act on the tail.
  explanation: >-
    The familiar picture comes first, and “Why, then” confronts it with an awkward fact. The answer
    has two steps: ==remove the wrong force, then supply the right one==. The sentence about air
    cannot precede the question, for it would leave nothing to be surprised about.
