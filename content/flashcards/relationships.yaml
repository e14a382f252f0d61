- id: c_relationships_001
  front: Bridge sentence
  back: >-
    A short sentence that defines how the first two words are linked. Try each option in it; if two
    fit, make the sentence more precise.
  example: >-
    For kennel : dog, say “==A kennel is a shelter built for a dog==.” Stable : horse fits; forest :
    deer does not.

- id: c_relationships_002
  front: Order of the pair
  back: >-
    The answer must run in the same direction as the given pair. The right relationship written
    backwards is a favourite wrong option.
  example: >-
    Petal : flower goes from part to whole. So does page : book, but ==book : page== is reversed.

- id: c_relationships_003
  front: Synonyms
  back: >-
    Two words with nearly the same meaning and strength. If one is clearly more intense, the link is
    degree, and the answer must show that step too.
  example: >-
    ==Brief : concise== matches candid : frank. Warm : scorching does not, because its second word
    is far stronger.

- id: c_relationships_004
  front: Antonyms
  back: >-
    Two words at opposite ends of one scale. Merely being different is not enough; name the quality
    on which they are opposed.
  example: >-
    ==Scarce : plentiful== are opposed in amount, just as shallow : deep are opposed in depth.

- id: c_relationships_005
  front: Degree of intensity
  back: >-
    One word is a stronger form of the other. Check that the answer stays on a single scale and
    moves along it the same way.
  example: >-
    ==Annoyed : furious== rises from mild to extreme, as does pleased : ecstatic.

- id: c_relationships_006
  front: Part and whole
  back: >-
    The first is a component of the second. Ask “part of” or “kind of”? Mixing those up is the usual
    mistake.
  example: >-
    ==Spoke : wheel== is like rung : ladder. A spoke is not a kind of wheel.

- id: c_relationships_007
  front: Type and category
  back: >-
    The first is one kind of the second. The test is “Every A is a B”, which fails for a part and
    its whole.
  example: >-
    ==Teak : timber== works like cumin : spice, with the particular kind named before the class.

- id: c_relationships_008
  front: Cause and effect
  back: >-
    The first brings about the second. Look for a direct, characteristic result, and reject pairs in
    which one thing merely comes after the other.
  example: >-
    ==Friction : heat== matches infection : fever. Monday : Tuesday is only a sequence.

- id: c_relationships_009
  front: Worker and tool
  back: >-
    A person and the implement typical of the job. Keep the tool apart from the material worked on
    and the thing produced.
  example: >-
    ==Surgeon : scalpel== pairs with carpenter : saw, not with carpenter : wood.

- id: c_relationships_010
  front: Tool and function
  back: >-
    An object and the job it is designed for. Something it could be used for at a pinch does not
    count.
  example: >-
    ==Sieve : separate== is like knife : cut. A book can prop a door, but that is not its purpose.

- id: c_relationships_011
  front: Maker and product
  back: >-
    A person and what that person brings into being. Someone who only sells, performs or repairs the
    thing has a different link to it.
  example: >-
    ==Playwright : drama== matches composer : symphony. An actor performs a drama but does not write
    it.

- id: c_relationships_012
  front: Member and group
  back: >-
    One individual and the name for a collection of them. Members are complete in themselves, unlike
    the parts of a machine.
  example: >-
    ==Ship : fleet== is like wolf : pack. Mast : ship is a part and its whole.

- id: c_relationships_013
  front: Lack
  back: >-
    One word means being without the other. It resembles an opposite, but links a state to the
    missing thing, often an adjective to a noun.
  example: >-
    ==Arid : moisture== matches destitute : money, since each first word means lacking the second.

- id: c_relationships_014
  front: Defining quality
  back: >-
    The second is something the first must be, by definition. A trait that is only common or
    possible makes a weaker link.
  example: >-
    ==Miser : stingy== holds for every miser. Merchant : rich holds only for some merchants.

- id: c_relationships_015
  front: Worker and workplace
  back: >-
    A person and the place where the job is done. People who go there as customers or visitors do
    not fit.
  example: >-
    ==Chef : kitchen== is like teacher : classroom. Patient : hospital fails, because the patient is
    not there to work.

- id: c_relationships_016
  front: Raw material and product
  back: >-
    The first is processed to become the second. The material ends up in the product; a tool used
    along the way does not.
  example: >-
    ==Clay : brick== matches pulp : paper. A kiln helps to make a brick but never becomes one.

- id: c_relationships_017
  front: Instrument and measurement
  back: >-
    A device and the quantity it measures. Do not accept the unit in place of the quantity.
  example: >-
    ==Barometer : pressure== pairs with thermometer : temperature, not with thermometer : degree.

- id: c_relationships_018
  front: Unit and quantity
  back: >-
    A standard amount and the quantity that is measured in it. Keep the unit apart from the
    instrument that does the measuring.
  example: >-
    ==Litre : volume== is like watt : power. Clock : time names an instrument instead.

- id: c_relationships_019
  front: Field and subject
  back: >-
    A branch of knowledge and what it studies. Word roots help, but watch for look-alikes:
    *entomology* studies insects, and *etymology* the origins of words.
  example: >-
    ==Entomology : insects== follows the same pattern as seismology : earthquakes.

- id: c_relationships_020
  front: Problem and remedy
  back: >-
    The second relieves or removes the first. A remedy acts once the trouble has begun, which
    separates it from a preventive.
  example: >-
    ==Poison : antidote== matches pain : analgesic; each second word counters something already
    present.

- id: c_relationships_021
  front: Preventive and threat
  back: >-
    The first is used beforehand to stop the second from happening. Ask when it acts: a cure comes
    afterwards.
  example: >-
    ==Vaccine : disease== is like preservative : decay. Splint : fracture comes too late to match.

- id: c_relationships_022
  front: Same part of speech
  back: >-
    The answer normally repeats the grammar of the given pair. When a word could be a noun or a
    verb, the options show which is meant.
  example: >-
    If every option begins with a verb, read ==husband : resources== as “to use resources
    carefully”.

- id: c_relationships_023
  front: Same-topic trap
  back: >-
    A wrong option that borrows the subject of the given pair but not its link. The right answer
    often comes from a completely different field.
  example: >-
    For pilot : cockpit, ==wing : aircraft== feels close, but the match is cashier : counter.

- id: c_relationships_024
  front: Second meaning
  back: >-
    When a pair seems to have no link, one word is probably being used in a less familiar sense. Try
    its other meanings before guessing.
  example: >-
    ==Pride : lion== has nothing to do with vanity. It names the group, like school : fish.

- id: c_relationships_025
  front: Loose association
  back: >-
    Two things that often appear together without either defining the other. If your linking
    sentence needs *might* or *sometimes*, look for a tighter pair.
  example: >-
    ==Tea : biscuit== is a habit, whereas teapot : tea is a link of purpose.

- id: c_relationships_026
  front: Virtue and excess
  back: >-
    The second is the first carried so far that it becomes a fault. The answer needs both the
    increase and the turn to disapproval.
  example: >-
    ==Thrifty : miserly== matches confident : arrogant. Good : excellent grows stronger but never
    becomes a fault.

- id: c_relationships_027
  front: Approving and disapproving
  back: >-
    Two words for much the same behaviour, one flattering and one hostile. What changes is the
    speaker’s attitude, so match the direction of that change.
  example: >-
    ==Resolute : obstinate== is like curious : nosy; a friend would use the first word and a critic
    the second.

- id: c_relationships_028
  front: Manner of action
  back: >-
    One verb names a particular way of doing the other. Put the manner into your sentence: quietly,
    quickly, carelessly.
  example: >-
    ==Whisper : speak== matches tiptoe : walk, because both mean doing it quietly. Sprint : run
    changes the speed instead.

- id: c_relationships_029
  front: Adjective and subject
  back: >-
    The first means “relating to” the second, often through a Latin or Greek root. An adjective that
    merely describes the noun does not match.
  example: >-
    ==Lunar : moon== matches dental : teeth. Bright : sun fails, because *bright* does not mean
    “relating to the sun”.

- id: c_relationships_030
  front: Symbol and idea
  back: >-
    A thing that stands for an idea by convention. The link is agreed on, unlike a symptom, which
    arises naturally.
  example: >-
    ==Dove : peace== is like scales : justice. Smoke indicates fire whether or not anyone agrees
    that it should.

- id: c_relationships_031
  front: Sign and condition
  back: >-
    The first is outward evidence of the second. The condition produces the sign, so a pair whose
    first word is the cause runs the wrong way.
  example: >-
    ==Yawn : drowsiness== works like blush : embarrassment. Insult : anger begins with a cause
    instead.

- id: c_relationships_032
  front: Creature and home
  back: >-
    An animal and the particular shelter it lives in. Check whether the home is built by the animal,
    found by it or provided by people.
  example: >-
    ==Beaver : lodge== is closer to weaverbird : nest than to pig : sty, since the first two animals
    build their own.

- id: c_relationships_033
  front: Creature and habitat
  back: >-
    A living thing and the kind of environment it naturally occupies. A habitat is a whole setting,
    broader than a den or nest.
  example: >-
    ==Camel : desert== matches dolphin : sea. Rabbit : burrow names a shelter.

- id: c_relationships_034
  front: Young and adult
  back: >-
    The same creature early and late in life. If the young changes form completely, prefer an answer
    that does so too.
  example: >-
    ==Tadpole : frog== is closer to caterpillar : butterfly than to calf : cow.

- id: c_relationships_035
  front: Container and contents
  back: >-
    The first is designed to hold the second. Purpose matters: a place where something merely
    happens to lie does not match.
  example: >-
    ==Quiver : arrows== is like wallet : banknotes, but unlike beach : shells.

- id: c_relationships_036
  front: Storehouse and stock
  back: >-
    A place and what is kept there for later use. Distinguish keeping a thing from making or selling
    it.
  example: >-
    ==Granary : grain== matches archive : records. A bakery makes its bread, so that pair fails.

- id: c_relationships_037
  front: Place of production
  back: >-
    A site and what is made there. Decide whether the second word is what comes out or what goes in.
  example: >-
    ==Mint : coins== pairs with tannery : leather. Tannery : hides names the input.

- id: c_relationships_038
  front: Worker and material
  back: >-
    A craftsperson and the substance worked on. The material exists before the job begins; the
    product exists only afterwards.
  example: >-
    ==Potter : clay== is like mason : stone, while potter : vase names the result.

- id: c_relationships_039
  front: Tool and object
  back: >-
    An implement and the thing it acts on. State the action too, since several options may show a
    tool touching something.
  example: >-
    ==Axe : wood== matches scissors : cloth, as both cut. An iron also acts on cloth, but smooths
    it.

- id: c_relationships_040
  front: Covering and covered
  back: >-
    The first is the outer layer of the second. If two options fit, ask whether the covering grows
    naturally or is put on.
  example: >-
    ==Bark : tree== is closer to rind : melon than to envelope : letter.

- id: c_relationships_041
  front: Protector and protected
  back: >-
    The first shields the second from harm. Do not confuse what is being protected with what it is
    protected against.
  example: >-
    ==Helmet : head== matches thimble : finger. Umbrella : rain names the threat instead.

- id: c_relationships_042
  front: Professional and client
  back: >-
    One person provides a skilled service to the other. The link is service, which differs from
    command or from rivalry.
  example: >-
    ==Lawyer : client== is like doctor : patient. A sergeant gives a recruit orders, so that pair
    differs.

- id: c_relationships_043
  front: Leader and group
  back: >-
    The first directs the second. An ordinary member belongs to the group too, so your sentence must
    mention being in charge.
  example: >-
    ==Conductor : orchestra== pairs with captain : crew, not with violinist : orchestra.

- id: c_relationships_044
  front: Person and goal
  back: >-
    A person defined by what they are trying to achieve. The aim belongs to the role even when the
    attempt fails.
  example: >-
    ==Mediator : agreement== is like detective : solution; each works towards something that may not
    be reached.

- id: c_relationships_045
  front: Person and thing avoided
  back: >-
    A person defined by staying away from something. It is a matter of choice, unlike simply lacking
    the thing.
  example: >-
    ==Teetotaller : alcohol== matches recluse : company. A pauper has no money, but not by choice.

- id: c_relationships_046
  front: Easy to affect
  back: >-
    An adjective meaning that something can readily have the action done to it. Check who acts: the
    thing described is on the receiving end.
  example: >-
    ==Fragile : break== is like gullible : deceive, since a gullible person is easily deceived.

- id: c_relationships_047
  front: Impossible to affect
  back: >-
    An adjective meaning that the action cannot be done to a thing. Keep *cannot be* apart from
    merely *has not been*.
  example: >-
    ==Indelible : erase== matches invincible : defeat. An unbeaten team could still lose.

- id: c_relationships_048
  front: Removal
  back: >-
    A verb and the thing it takes away. Check that the second word is what goes, rather than what is
    left behind.
  example: >-
    ==Dehydrate : water== is like exonerate : blame. Distil : purity names what is gained.

- id: c_relationships_049
  front: Lessening
  back: >-
    A verb that means making something smaller or milder. The thing remains, so a verb that ends it
    altogether is too strong to match.
  example: >-
    ==Alleviate : pain== pairs with muffle : sound, not with extinguish : fire.

- id: c_relationships_050
  front: Increasing
  back: >-
    A verb that means making something greater in a particular respect. The thing is already there,
    so verbs of starting or creating do not match.
  example: >-
    ==Amplify : volume== matches accelerate : speed. Ignite : fire begins something new.

- id: c_relationships_051
  front: Action and resulting state
  back: >-
    A verb and the condition it leaves something in. Try the sentence “To A something is to make it
    B”.
  example: >-
    ==Hone : sharp== works like clarify : clear and pacify : calm.

- id: c_relationships_052
  front: Stages in a sequence
  back: >-
    One thing regularly comes before the other in a process. The link is their position, so match
    both the order and the distance between the stages.
  example: >-
    ==Sowing : harvest== runs from first stage to last, as does enrolment : graduation.

- id: c_relationships_053
  front: Opening and whole
  back: >-
    The first is the introductory part of the second. “Part of” is too loose here: the position has
    to match as well.
  example: >-
    ==Preface : book== pairs with overture : opera. A chapter could come anywhere.

- id: c_relationships_054
  front: Ending and whole
  back: >-
    The first is the closing part of the second. Something that follows the whole but lies outside
    it is a different link.
  example: >-
    ==Finale : symphony== is like dessert : meal. A review follows a concert without being part of
    it.

- id: c_relationships_055
  front: Preliminary and final
  back: >-
    The first is a trial version made to prepare for the second. It comes before the real thing,
    whereas a copy comes after.
  example: >-
    ==Draft : essay== matches rehearsal : performance. Replica : statue runs the other way in time.

- id: c_relationships_056
  front: Small and large
  back: >-
    Two things of the same kind that differ mainly in size. The smaller is complete in itself,
    neither a piece nor a young form.
  example: >-
    ==Hamlet : city== is like brook : river. A suburb is only a part of a city.

- id: c_relationships_057
  front: Fragment and substance
  back: >-
    A small piece and the material it comes from. Unlike a component, a fragment has no special job
    within the whole.
  example: >-
    ==Crumb : bread== matches shard : glass. A lens has a role in a camera, so it is a component.

- id: c_relationships_058
  front: Boundary and area
  back: >-
    The first marks the outer edge of the second. It runs around the thing, while a covering lies
    over it.
  example: >-
    ==Circumference : circle== pairs with coastline : island, not with carpet : floor.

- id: c_relationships_059
  front: Two of a kind
  back: >-
    Both words belong to one category, at the same level. Neither includes the other, and they need
    not be opposites.
  example: >-
    ==Sitar : veena== is like oak : pine. Sitar : instrument moves up a level.

- id: c_relationships_060
  front: Counterpart roles
  back: >-
    Two roles that describe one relationship from opposite ends. Neither can exist without the
    other. Keep the giver and the receiver in the same order.
  example: >-
    ==Lender : borrower== matches landlord : tenant, with the provider first in each.

- id: c_relationships_061
  front: Action and reversal
  back: >-
    The second action undoes the first. That is more specific than being opposite: it restores the
    earlier state.
  example: >-
    ==Encrypt : decrypt== is like inflate : deflate. Win : lose are opposites, but neither undoes
    the other.

- id: c_relationships_062
  front: Either–or opposites
  back: >-
    Opposites with no middle ground: denying one asserts the other. Pairs such as *hot* and *cold*
    differ, because something can be neither.
  example: >-
    ==Present : absent== matches odd : even for whole numbers. Rich : poor leaves plenty of people
    in between.

- id: c_relationships_063
  front: Genuine and fake
  back: >-
    The second is a false version meant to pass for the first. The intent to deceive separates it
    from an honest copy.
  example: >-
    ==Banknote : counterfeit== pairs with signature : forgery, not with document : photocopy.

- id: c_relationships_064
  front: Creature and sound
  back: >-
    An animal and its characteristic call. The options may mix in the way it moves, so make sure the
    word names a noise.
  example: >-
    ==Donkey : bray== is like elephant : trumpet. Horse : gallop describes movement.

- id: c_relationships_065
  front: Vehicle and route
  back: >-
    A means of transport and what it travels along. The place where it stops or is kept is a
    different link.
  example: >-
    ==Train : track== matches barge : canal. Aircraft : hangar tells you where it is housed.

- id: c_relationships_066
  front: Corresponding parts
  back: >-
    A part and its owner, matched with the part that does the same job in another creature or
    system. The two parts share a function but may look nothing alike.
  example: >-
    ==Gill : fish== matches lung : mammal, because each names the organ with which that creature
    breathes.
